import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';

/** Opens "Parts to order". `suggestions` must not be empty. */
export function ReorderBanner({ suggestions }) {
  const { t } = useTranslation('purchasing');
  const navigation = useNavigation();
  const supplierIds = new Set(suggestions.map(({ supplierId }) => supplierId).filter(Boolean));
  const isAllDrafted = suggestions.every(({ suggestedQty }) => suggestedQty === '0');

  return (
    <RowGroup>
      <ListRow
        icon="cart-outline"
        tone="warning"
        title={t('reorder.partCount', { count: suggestions.length })}
        subtitle={isAllDrafted ? t('reorder.allDrafted') : t('reorder.supplierCount', { count: supplierIds.size })}
        trailing={
          <AppText weight="semibold" color="primary">
            {t('reorder.review')}
          </AppText>
        }
        onPress={() => (isAllDrafted ? navigation.setParams({ view: 'orders' }) : navigation.navigate('PartsToOrder'))}
      />
    </RowGroup>
  );
}
