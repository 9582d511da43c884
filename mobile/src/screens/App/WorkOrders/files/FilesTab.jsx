import { useTranslation } from 'react-i18next';
import { LoadingIndicator } from '#components/atoms/LoadingIndicator.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { AttachmentsSection } from '#components/organisms/attachments/AttachmentsSection.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { SignatureSection } from '#components/organisms/signatures/SignatureSection.jsx';
import { ReadOnlyMessage } from '../detail/ReadOnlyMessage.jsx';
import { SignatureWarning } from '../overview/SignatureWarning.jsx';
import { useReportActions } from './useReportActions.js';

export function FilesTab({ workOrder, canEdit }) {
  const { t } = useTranslation('attachments');
  const reportActions = useReportActions(workOrder);
  return (
    <ScrollContent isRefreshable>
      {!canEdit && <ReadOnlyMessage workOrder={workOrder} />}
      <AttachmentsSection ownerType="work_order" ownerId={workOrder.id} canEdit={canEdit} />
      <SignatureSection workOrder={workOrder} />
      <SignatureWarning workOrder={workOrder} />
      <Section title={t('report.title')}>
        {reportActions.map(({ icon, label, hint, isBusy, onPress }) => (
          <ListRow
            key={icon}
            icon={icon}
            title={label}
            subtitle={hint}
            trailing={isBusy ? <LoadingIndicator /> : undefined}
            onPress={onPress}
          />
        ))}
      </Section>
    </ScrollContent>
  );
}
