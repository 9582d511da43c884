import { BILLING_TYPES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { BadgeRow } from '#components/molecules/BadgeRow.jsx';
import { CheckRow } from '#components/molecules/CheckRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { Sheet } from '#components/organisms/Sheet.jsx';

/** Closes with the chosen billing type. */
export function BillingTypeSheet({ title, value, suggestedValue, onClose }) {
  const { t } = useTranslation('customers');

  return (
    <Sheet title={title} onDismiss={onClose}>
      <RowGroup>
        {BILLING_TYPES.map((billingType) => (
          <CheckRow
            key={billingType}
            role="radio"
            title={t(`terms:value.${billingType}`)}
            subtitle={t(`billing.hint.${billingType}`)}
            isChecked={billingType === value}
            onPress={() => onClose(billingType)}
          >
            <BadgeRow badges={[billingType === suggestedValue && { tone: 'success', label: t('billing.suggested') }]} />
          </CheckRow>
        ))}
      </RowGroup>
    </Sheet>
  );
}
