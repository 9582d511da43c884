import { setUpWorkOrder } from '../../test/workOrderFixtures.js';

const QUESTIONS = [
  { key: 'pressure', label: 'Pressure', type: 'number', required: true },
  { key: 'state', label: 'State', type: 'choice', options: ['Good', 'Worn'] },
];

async function setUpResponse() {
  const { admin, worker, workOrderId } = await setUpWorkOrder();
  const { id: templateId } = await admin.create('questionnaireTemplate', { name: 'Inspection', questions: QUESTIONS });
  const { id } = await worker.create('questionnaireResponse', { workOrderId, templateId });
  const saveAnswers = (answers) => worker.update('questionnaireResponse', id, { answers });
  return { admin, worker, templateId, id, saveAnswers };
}

test('a later template edit leaves the copy on the work order alone', async () => {
  const { admin, templateId, id } = await setUpResponse();

  await admin.update('questionnaireTemplate', templateId, { name: 'Audit', questions: [] });

  expect(admin.getRow('questionnaireResponse', id)).toMatchObject({ name: 'Inspection', questions: QUESTIONS });
});

test('answers merge by key', async () => {
  const { saveAnswers } = await setUpResponse();
  await saveAnswers({ pressure: '2,5' });

  expect((await saveAnswers({ state: 'Worn' })).answers).toEqual({ pressure: '2.5', state: 'Worn' });
});

test.each([
  [{ pressure: 'high' }, 'answers.pressure'],
  [{ state: 'Broken' }, 'answers.state'],
  [{ color: 'Red' }, 'answers.color'],
])('the answer %j is refused', async (answers, field) => {
  const { saveAnswers } = await setUpResponse();

  await expect(saveAnswers(answers)).rejects.toMatchObject({ code: 'validation_failed', field });
});

test('the copied questions cannot be changed', async () => {
  const { worker, id } = await setUpResponse();

  const result = worker.update('questionnaireResponse', id, { questions: [] });

  await expect(result).rejects.toMatchObject({ field: 'questions' });
});

test('a technician cannot delete a questionnaire with a required question', async () => {
  const { worker, id } = await setUpResponse();

  await expect(worker.delete('questionnaireResponse', id)).rejects.toMatchObject({ code: 'forbidden' });
});

test('questions with the same label get distinct keys', async () => {
  const { admin, templateId } = await setUpResponse();

  const { questions } = await admin.update('questionnaireTemplate', templateId, {
    questions: [{ label: 'Presión' }, { label: 'Presión' }],
  });

  expect(questions.map((question) => question.key)).toEqual(['presion', 'presion_2']);
});

test('a choice question needs options', async () => {
  const { admin, templateId } = await setUpResponse();

  const result = admin.update('questionnaireTemplate', templateId, { questions: [{ label: 'State', type: 'choice' }] });

  await expect(result).rejects.toMatchObject({ field: 'questions[0].options' });
});
