import { RECIPIENT_KINDS } from '@wrenchbook/domain/notifications/notificationRule.js';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '#components/molecules/CheckRow.jsx';
import { FieldFrame } from '#components/molecules/fields/FieldFrame.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { toggleItem } from '#repositories/toggleItem.js';

/** The recipient kinds of a rule. Who each kind stands for depends on `isExpiry`. */
export function RecipientsField({ isExpiry, value, onChange, ...frameProps }) {
  const { t } = useTranslation('settings');

  return (
    <FieldFrame {...frameProps}>
      <RowGroup>
        {RECIPIENT_KINDS.map((kind) => (
          <CheckRow
            key={kind}
            title={t(`terms:value.${kind}`)}
            subtitle={isExpiry ? t(`rules.expiryRecipient.${kind}`) : t(`rules.workOrderRecipient.${kind}`)}
            isChecked={value.includes(kind)}
            onPress={() => onChange(toggleItem(value, kind))}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
