import { canRemoveItems } from '@wrenchbook/domain/workOrders/canRemoveItems.js';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/atoms/Badge.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { Sheet } from '#components/organisms/Sheet.jsx';
import { useCurrentUser } from '#hooks/useRows.js';

/** Lists the tasks or questions of a template, and closes with true when the user adds it. */
export function TemplatePreviewSheet({ name, items, onClose }) {
  const { t } = useTranslation('checklists');
  const { role } = useCurrentUser();
  return (
    <Sheet
      title={name}
      message={!canRemoveItems(role, items) && t('apply.officeOnly')}
      primaryAction={{ label: t('apply.confirm'), onPress: () => onClose(true) }}
      onDismiss={onClose}
    >
      <RowGroup>
        {items.map(({ label, required }, index) => (
          <ListRow
            key={index}
            title={label}
            trailing={required && <Badge label={t('terms:field.required')} tone="warning" />}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
