import { hasValue } from '@wrenchbook/domain/customFields/typedValues.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { canRemoveItems } from '@wrenchbook/domain/workOrders/canRemoveItems.js';
import { useTranslation } from 'react-i18next';
import { useConfirmedDelete } from '#components/organisms/useConfirmedDelete.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { ProgressCard } from '../requirements/ProgressCard.jsx';
import { TypedValueCard } from '../requirements/TypedValueCard.jsx';

export function QuestionnaireSection({ response, canEdit }) {
  const { t } = useTranslation('checklists');
  const { role } = useCurrentUser();
  const confirmAndDelete = useConfirmedDelete();
  const { id, name, questions, answers } = response;
  const doneCount = questions.filter(({ key }) => hasValue(answers[key])).length;
  const canRemove = canEdit && canWrite(role, 'questionnaireResponse', 'delete') && canRemoveItems(role, questions);

  function handleRemove() {
    return confirmAndDelete('questionnaireResponse', id, {
      title: t('removeTitle', { label: name }),
      message: t('questions.removeMessage'),
      confirmLabel: t('common:remove'),
    });
  }

  return (
    <>
      <ProgressCard
        title={name}
        progressText={t('questions.progress', { doneCount, totalCount: questions.length })}
        fraction={doneCount / questions.length}
        onRemove={canRemove && handleRemove}
      />
      {questions.map((question) => (
        <TypedValueCard
          key={question.key}
          entity="questionnaireResponse"
          row={response}
          mapField="answers"
          descriptor={question}
          blockerId={`${id}:${question.key}`}
          canEdit={canEdit}
          emptyText={t('questions.notAnswered')}
          isMultiline
        />
      ))}
    </>
  );
}
