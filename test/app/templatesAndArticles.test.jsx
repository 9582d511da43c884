import { screen, waitFor } from '@testing-library/react-native';
import { launchSignedIn, server, waitUntilSynced } from '../support/app/testDevice.jsx';
import { press, type } from '../support/app/userActions.js';
import { waitForRows } from '../support/app/waitForRows.js';
import { addUser, createWorkOrder, signUpCompany } from '../support/testClients.js';

describe('templates', () => {
  test("a template edit leaves a work order's copy unchanged", async () => {
    const admin = await signUpCompany(server);
    await admin.create('checklist-templates', { name: 'Cooler repair', items: [{ label: 'Leak check' }] });
    await createWorkOrder(admin);
    await launchSignedIn(admin);
    await press('Cooler is warm', 'Tasks', 'Add checklist', 'Cooler repair', 'Add to this job', 'Back');

    await press('More', 'Checklists and questionnaires', 'Cooler repair', 'Leak check');
    await type('Task', 'Pressure test');
    await press('Required', 'Done', 'Save');

    const expectedItems = [{ label: 'Pressure test', required: true }];
    await waitForRows(admin, 'checklist-templates', [{ items: expectedItems }]);
    expect(await admin.list('work-order-tasks')).toMatchObject([{ label: 'Leak check', required: false }]);
  });

  test('a moved task keeps its new position', async () => {
    const admin = await signUpCompany(server);
    const items = [{ label: 'Leak check' }, { label: 'Lock out power' }];
    const { id } = await admin.create('checklist-templates', { name: 'Cooler repair', items });
    await launchSignedIn(admin);

    await press('More', 'Checklists and questionnaires', 'Cooler repair', 'Move Lock out power up', 'Save');

    await waitFor(async () =>
      expect((await admin.read('checklist-templates', id)).items).toMatchObject([
        { label: 'Lock out power' },
        { label: 'Leak check' },
      ]),
    );
  });

  test('a choice question takes one choice per typed line', async () => {
    const admin = await signUpCompany(server);
    await launchSignedIn(admin);
    await press('More', 'Checklists and questionnaires', 'Questionnaires', 'Create first questionnaire');
    await type('Name', 'Readings');

    await press('Add question', 'Choice');
    await type('Question', 'Condition');
    await type('Choices', 'Good\n\n Worn, replace soon \n');
    await press('Add', 'Save');

    const expectedQuestions = [{ label: 'Condition', type: 'choice', options: ['Good', 'Worn, replace soon'] }];
    await waitForRows(admin, 'questionnaire-templates', [{ questions: expectedQuestions }]);
  });
});

describe('custom field definitions', () => {
  test("a new required field is asked for in its entity's form", async () => {
    const admin = await signUpCompany(server);
    await createWorkOrder(admin);
    await launchSignedIn(admin);
    await press('More', 'Custom fields', 'Create first field');
    await type('Label', 'Permit number');
    await press('Required', 'Save', 'Back');

    await press('Work orders', 'Cooler is warm', 'More actions', /^Edit/, 'Save');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Permit number')).toBeOnTheScreen();
  });

  test('archiving a field keeps its stored values', async () => {
    const admin = await signUpCompany(server);
    await admin.create('custom-field-defs', { entity: 'workOrder', key: 'permit', label: 'Permit number' });
    const { id } = await createWorkOrder(admin, { customFields: { permit: 'P-77' } });
    await launchSignedIn(admin);

    await press('More', 'Custom fields', 'Permit number', 'Archive');

    expect(await screen.findByRole('button', { name: 'Restore Permit number' })).toBeOnTheScreen();
    await waitUntilSynced();
    expect((await admin.read('work-orders', id)).customFields).toEqual({ permit: 'P-77' });
  });
});

describe('knowledge base', () => {
  test('an offline search for a model finds the article about its make', async () => {
    const admin = await signUpCompany(server);
    await admin.create('articles', { title: 'Koldline error codes' });
    await admin.create('articles', { title: 'Taking an after-hours call' });
    const device = await launchSignedIn(await addUser(admin, 'technician'));
    device.setOnline(false);

    await press('More', 'Knowledge base');
    await type('Model, fault or topic', 'Koldline WC-800');

    expect(await screen.findByText('Koldline error codes')).toBeOnTheScreen();
    expect(screen.queryByText('Taking an after-hours call')).not.toBeOnTheScreen();
  });

  test('the office writes an article with tags and an audience', async () => {
    const admin = await signUpCompany(server);
    await launchSignedIn(admin);
    await press('More', 'Knowledge base', 'Write first article');

    await type('Title', 'Manual defrost');
    await type('Text', '1. Hold SET for five seconds.');
    await type('Tags', 'controls, defrost,');
    await press('Staff and subcontractors', 'Save');

    expect(await screen.findByRole('heading', { name: 'Manual defrost' })).toBeOnTheScreen();
    const expectedFields = { tags: ['controls', 'defrost'], audience: 'subcontractors' };
    await waitForRows(admin, 'articles', [expectedFields]);
  });
});
