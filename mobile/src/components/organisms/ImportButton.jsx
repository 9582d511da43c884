import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { useHasRoute } from '#hooks/useHasRoute.js';

/** The second way out of an empty list, for the roles that may import a spreadsheet. */
export function ImportButton() {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const hasRoute = useHasRoute();
  if (!hasRoute('Import')) return null;

  return <ActionButton variant="text" label={t('first.Import.title')} onPress={() => navigation.navigate('Import')} />;
}
