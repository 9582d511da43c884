import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { useHasRoute } from '#hooks/routing/useHasRoute.js';

/** Opens the spreadsheet import of `collection`. It renders nothing for roles that may not import. */
export function ImportButton({ collection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRoute = useHasRoute();
  if (!hasRoute('Import')) return null;

  return (
    <ActionButton
      variant="text"
      label={t('importSpreadsheet')}
      onPress={() => navigation.navigate('Import', { collection })}
    />
  );
}
