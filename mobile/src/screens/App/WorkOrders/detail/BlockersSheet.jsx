import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { Sheet } from '#components/organisms/Sheet.jsx';
import { useCurrentUser } from '#hooks/useRows.js';

const BLOCKER_TABS = {
  labor: { tab: 'Labor', icon: 'timer-outline' },
  task: { tab: 'Tasks', icon: 'checkbox-marked-outline' },
  question: { tab: 'Questions', icon: 'message-question-outline' },
  customField: { tab: 'Fields', icon: 'form-textbox' },
};

/** Lists what blocks completion, and closes with the `{ tab, blockerId }` that the user wants to go to. */
export function BlockersSheet({ blockers, number, onClose }) {
  const { t } = useTranslation('workOrders');
  const canWriteFields = canWrite(useCurrentUser().role, 'workOrder', 'update', 'customFields');
  const describeKind = (kind) =>
    t(kind === 'customField' && !canWriteFields ? 'checklists:fields.askOfficeShort' : `blocked.kind.${kind}`);
  const openBlocker = ({ kind, id }) => onClose({ tab: BLOCKER_TABS[kind].tab, blockerId: id });

  return (
    <Sheet
      title={t('blocked.title', { count: blockers.length })}
      message={t('blocked.message', { count: blockers.length, number: number ?? t('blocked.thisJob') })}
      primaryAction={{
        label: t('blocked.goToFirst', { count: blockers.length }),
        onPress: () => openBlocker(blockers[0]),
      }}
      onDismiss={onClose}
    >
      <RowGroup>
        {blockers.map((blocker) => (
          <ListRow
            key={blocker.id}
            icon={BLOCKER_TABS[blocker.kind].icon}
            title={blocker.label ?? t('blocked.recordTime')}
            subtitle={describeKind(blocker.kind)}
            onPress={() => openBlocker(blocker)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
