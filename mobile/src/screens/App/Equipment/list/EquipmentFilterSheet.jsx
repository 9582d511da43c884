import { OWNERSHIPS } from '@wrenchbook/domain/equipment/equipment.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { Sheet } from '#components/organisms/Sheet.jsx';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';

/** Closes with the chosen `{ customerId, ownership }`. */
export function EquipmentFilterSheet({ initialFilter, onClose }) {
  const { t } = useTranslation('workOrders');
  const [customerId, setCustomerId] = useState(initialFilter.customerId);
  const [ownership, setOwnership] = useState(initialFilter.ownership);
  const ownershipOptions = useEnumOptions(OWNERSHIPS);

  return (
    <Sheet
      title={t('equipment:filterTitle')}
      onDismiss={onClose}
      primaryAction={{ label: t('filter.apply'), onPress: () => onClose({ customerId, ownership }) }}
      secondaryAction={{ label: t('filter.clear'), onPress: () => onClose({ customerId: null, ownership: null }) }}
    >
      <RecordField
        entity="customer"
        label={t('terms:field.customerId')}
        placeholder={t('filter.any')}
        value={customerId}
        onChange={setCustomerId}
      />
      <ChipsField
        isClearable
        label={t('terms:field.ownership')}
        options={ownershipOptions}
        value={ownership}
        onChange={setOwnership}
      />
    </Sheet>
  );
}
