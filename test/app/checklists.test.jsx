import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { launchSignedIn, server } from '../support/app/testDevice.jsx';
import { press, type } from '../support/app/userActions.js';
import { waitForRows } from '../support/app/waitForRows.js';
import { addUser, createWorkOrder, signUpCompany } from '../support/testClients.js';

const LEAK_CHECK = { label: 'Leak check', required: true };
const TEMPERATURE = { key: 'temperature', label: 'Temperature', type: 'number', required: true };
const ADVICE = { key: 'advice', label: 'Advice', type: 'text' };
const PERMIT = { entity: 'workOrder', key: 'permit', label: 'Permit number', required: true };

/** Creates the work order "Cooler is warm" with labor of today, so that its assignee's next step is Complete job. */
async function setUpStartedWorkOrder(role = 'technician') {
  const admin = await signUpCompany(server);
  const assignee = await addUser(admin, role);
  const { id: workOrderId } = await createWorkOrder(admin, { assigneeIds: [assignee.user.id] });
  const now = new Date();
  await assignee.create('labor-entries', { workOrderId, startedAt: now, endedAt: now });
  return { admin, assignee, workOrderId };
}

async function openQuestions(questions) {
  const { admin, assignee, workOrderId } = await setUpStartedWorkOrder();
  const { id } = await admin.create('questionnaire-responses', { workOrderId, name: 'Readings', questions });
  const device = await launchSignedIn(assignee);
  await press('Cooler is warm', 'Questions');
  return { device, readAnswers: async () => (await admin.read('questionnaire-responses', id)).answers };
}

describe('tasks', () => {
  test('acceptance check 12: an unchecked required task blocks completion with a message', async () => {
    const { admin, assignee, workOrderId } = await setUpStartedWorkOrder();
    await admin.create('work-order-tasks', { workOrderId, ...LEAK_CHECK });
    await launchSignedIn(assignee);

    await press('Cooler is warm', 'Complete job');

    expect(await screen.findByText('Finish this to complete WO-00001.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Leak check' })).toHaveTextContent(/Required task/);
    expect((await admin.read('work-orders', workOrderId)).status).toBe('in_progress');
  });

  test('the completion sheet leads to the marked task, whose tick records the technician', async () => {
    const { admin, assignee, workOrderId } = await setUpStartedWorkOrder();
    await admin.create('work-order-tasks', { workOrderId, ...LEAK_CHECK });
    await launchSignedIn(assignee);

    await press('Cooler is warm', 'Complete job', 'Go to it');
    await screen.findByText('Needed to complete the job');
    await press('Leak check');

    expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(/Marco Ortiz/);
    await waitForRows(admin, 'work-order-tasks', [{ doneBy: assignee.user.id }]);
  });

  test('a technician can edit an optional task but not a required one', async () => {
    const { admin, assignee, workOrderId } = await setUpStartedWorkOrder();
    await admin.create('work-order-tasks', { workOrderId, ...LEAK_CHECK });
    await launchSignedIn(assignee);
    await press('Cooler is warm', 'Tasks', 'Add task');
    await type('Task', 'Sweep up');

    await press('Save', 'Edit or remove tasks');

    expect(await screen.findByRole('button', { name: 'Edit Sweep up' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit Leak check' })).not.toBeOnTheScreen();
  });
});

describe('questions', () => {
  test('answers given offline reach the server although the template changed meanwhile', async () => {
    const { admin, assignee } = await setUpStartedWorkOrder();
    const questions = [
      { key: 'moved', label: 'Product moved?', type: 'yesno' },
      { key: 'condition', label: 'Condition', type: 'choice', options: ['Good', 'Fair'] },
    ];
    const template = await admin.create('questionnaire-templates', { name: 'Readings', questions });
    const device = await launchSignedIn(assignee);
    device.setOnline(false);
    await admin.update('questionnaire-templates', template.id, { questions: [ADVICE], archivedAt: new Date() });

    await press('Cooler is warm', 'Questions', 'Add questionnaire', 'Readings', 'Add to this job', 'No', 'Fair');
    await screen.findByText('2 of 2 answered');
    device.setOnline(true);

    await waitForRows(admin, 'questionnaire-responses', [{ answers: { moved: false, condition: 'Fair' } }]);
  });

  test('an answer typed just before Complete job counts', async () => {
    const { readAnswers } = await openQuestions([TEMPERATURE]);

    await type('Temperature', '-2,5');
    await press('Complete job');

    expect(await screen.findByText('Complete this job?')).toBeOnTheScreen();
    await waitFor(async () => expect(await readAnswers()).toEqual({ temperature: '-2.5' }));
  });

  test('a malformed number stops completion and names its question', async () => {
    await openQuestions([{ ...TEMPERATURE, required: false }]);

    await type('Temperature', '3..8');
    await press('Complete job');

    expect(await screen.findByText('“Temperature” was not saved. Enter a number, like 2.5.')).toBeOnTheScreen();
    expect(screen.queryByText('Complete this job?')).not.toBeOnTheScreen();
  });

  test('text typed just before leaving the screen is saved', async () => {
    const { readAnswers } = await openQuestions([ADVICE]);

    await type('Advice', 'Keep the fans clear');
    await press('Back');

    await waitFor(async () => expect(await readAnswers()).toEqual({ advice: 'Keep the fans clear' }));
  });

  test('typed text is saved as soon as the app goes to the background', async () => {
    AppState.addEventListener.mockClear();
    await openQuestions([ADVICE]);
    await type('Advice', 'Keep the fans clear');

    const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
    await act(() => Promise.all(listeners.map((listener) => listener('background'))));

    expect(screen.getByText('1 of 1 answered')).toBeOnTheScreen();
  });
});

describe('custom fields', () => {
  test('a required custom field is asked for at completion', async () => {
    const { admin, assignee, workOrderId } = await setUpStartedWorkOrder();
    await admin.create('custom-field-defs', PERMIT);
    await launchSignedIn(assignee);

    await press('Cooler is warm', 'Complete job', 'Permit number');
    await type('Permit number', 'P-77');
    await press('Complete job');
    await screen.findByText('Complete this job?');
    await press('Complete job');

    const expectedFields = { status: 'completed', customFields: { permit: 'P-77' } };
    await waitFor(async () => expect(await admin.read('work-orders', workOrderId)).toMatchObject(expectedFields));
  });

  test('a subcontractor is pointed to the office for a required custom field', async () => {
    const { admin, assignee } = await setUpStartedWorkOrder('subcontractor');
    await admin.create('custom-field-defs', PERMIT);
    await launchSignedIn(assignee);

    await press('Cooler is warm', 'Complete job', 'Ask the office to fill this in');

    expect(await screen.findByText(/Ask the office to fill in the required fields/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Permit number')).not.toBeOnTheScreen();
  });
});
