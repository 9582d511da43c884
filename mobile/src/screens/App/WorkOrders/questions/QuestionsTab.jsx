import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { AppText } from '#components/atoms/AppText.jsx';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { sortOldestFirst } from '#repositories/ordering.js';
import { RequirementsContent } from '../requirements/RequirementsContent.jsx';
import { useAddTemplateAction } from '../requirements/useAddTemplateAction.js';
import { QuestionnaireSection } from './QuestionnaireSection.jsx';

export function QuestionsTab({ workOrder, canEdit }) {
  const { t } = useTranslation('checklists');
  const { role } = useCurrentUser();
  const workOrderId = workOrder.id;
  const responses = sortOldestFirst(useRows('questionnaireResponse', { workOrderId }));
  const hasResponses = responses.length > 0;
  const canAdd = canEdit && canWrite(role, 'questionnaireResponse', 'create');
  const addAction = useAddTemplateAction({
    entity: 'questionnaireTemplate',
    addedNames: responses.map((response) => response.name),
    buildMutations: ({ id, name, questions }) => [
      buildCreate('questionnaireResponse', { workOrderId, templateId: id, name, questions }),
    ],
  });

  return (
    <RequirementsContent workOrder={workOrder} canEdit={canEdit}>
      {!hasResponses && (
        <EmptyState
          icon="message-question-outline"
          title={t('questions.emptyTitle')}
          message={canEdit && t('questions.emptyMessage')}
          action={canAdd && addAction}
        />
      )}
      {hasResponses && canEdit && (
        <AppText variant="small" color="textSecondary">
          {t('questions.hint')}
        </AppText>
      )}
      {responses.map((response) => (
        <QuestionnaireSection key={response.id} response={response} canEdit={canEdit} />
      ))}
      {hasResponses && canAdd && addAction && <ActionButton {...addAction} />}
    </RequirementsContent>
  );
}
