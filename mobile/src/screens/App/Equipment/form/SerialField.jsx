import { useNavigation } from '@react-navigation/native';
import { getEquipmentTitle } from '@wrenchbook/domain/equipment/getEquipmentTitle.js';
import { toComparisonKey } from '@wrenchbook/domain/values/text.js';
import { useTranslation } from 'react-i18next';
import { Column } from '#components/atoms/Column.jsx';
import { BarcodeField } from '#components/molecules/fields/BarcodeField.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { useRow, useRows } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';

/** The serial of `form`. When it is refused as a duplicate, the equipment that has it can be opened. */
export function SerialField({ form }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const field = form.getField('serial');
  const filter = field.error && field.value ? { serialKey: toComparisonKey(field.value) } : null;
  const duplicate = useRows('equipment', filter).find(({ id }) => id !== form.rowId);
  const customer = useRow('customer', duplicate?.customerId);

  return (
    <Column gap="sm">
      <BarcodeField {...field} />
      {duplicate && (
        <InlineMessage
          tone="neutral"
          icon="fridge-industrial-outline"
          message={joinDetails(
            getEquipmentTitle(duplicate),
            customer?.name,
            duplicate.archivedAt && t('common:archived'),
          )}
          action={{
            label: t('form.openDuplicate'),
            onPress: () => navigation.push('Equipment', { equipmentId: duplicate.id }),
          }}
        />
      )}
    </Column>
  );
}
