import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/atoms/Badge.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { SupplierPartSheet } from '#components/organisms/inventory/SupplierPartSheet.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRows, useRowsByIds } from '#hooks/useRows.js';

/** The suppliers that have a number for `part`, and its preferred supplier even without one. */
export function SupplierNumbersSection({ part }) {
  const { id: partId, preferredSupplierId } = part;
  const { t } = useTranslation('purchasing');
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const canEdit = canWrite(useCurrentUser().role, 'supplierPart', 'update');
  const supplierParts = useRows('supplierPart', { partId });
  const supplierIds = new Set([preferredSupplierId, ...supplierParts.map(({ supplierId }) => supplierId)]);
  const suppliers = useRowsByIds('supplier', [...supplierIds]);
  const addAction = { label: t('numbers.add'), onPress: () => showOverlay(SupplierPartSheet, { partId }) };

  function handlePress(supplierId, supplierPart) {
    if (!canEdit) navigation.navigate('Supplier', { supplierId });
    else showOverlay(SupplierPartSheet, supplierPart ? { partId, supplierPart } : { partId, supplierId });
  }

  return (
    <Section
      title={t('inventory:view.suppliers')}
      action={canEdit && addAction}
      emptyText={canEdit && t('numbers.empty')}
    >
      {suppliers.map(({ id, name }) => {
        const supplierPart = supplierParts.find(({ supplierId }) => supplierId === id);
        return (
          <ListRow
            key={id}
            title={name}
            subtitle={supplierPart ? t('theirs', { sku: supplierPart.supplierSku }) : t('numbers.none')}
            trailing={id === preferredSupplierId ? <Badge tone="info" label={t('numbers.preferred')} /> : undefined}
            onPress={() => handlePress(id, supplierPart)}
          />
        );
      })}
    </Section>
  );
}
