import { SHOWCASE } from '../showcase.js';

const WITHOUT_TASKS = /Gym air handler squeals/;
const TEMPLATES = /^Checklists and questionnaires/;
const CUSTOM_FIELDS = /^Custom fields/;

export const scenarios = [
  { name: 'tasks', login: 'technician', run: (app) => app.press(SHOWCASE, 'Complete job', 'Go to first one') },
  { name: 'tasks-editing', login: 'admin', run: (app) => app.press(SHOWCASE, 'Tasks', 'Edit or remove tasks') },
  { name: 'tasks-empty', login: 'admin', run: (app) => app.press(WITHOUT_TASKS, 'Tasks') },
  {
    name: 'tasks-add-checklist',
    login: 'technician',
    run: (app) => app.press(SHOWCASE, 'Tasks', 'Add checklist', /^Rooftop unit service/),
  },
  { name: 'questions-all', login: 'technician', height: 1200, run: (app) => app.press(SHOWCASE, 'Questions') },
  {
    name: 'questions-blocker',
    login: 'technician',
    run: (app) => app.press(SHOWCASE, 'Complete job', /^Temperature on leaving/),
  },
  { name: 'questions-empty', login: 'admin', run: (app) => app.press(WITHOUT_TASKS, 'Questions') },
  { name: 'fields-editable', login: 'technician', run: (app) => app.press(SHOWCASE, 'Fields') },
  {
    name: 'fields-ask-office',
    login: 'subcontractor',
    async run(app, { server }) {
      const admin = await server.createClient('admin');
      const fields = { entity: 'workOrder', label: 'Permit number', required: true };
      const { id } = await admin.create('custom-field-defs', fields);
      await app.press(WITHOUT_TASKS, 'Fields');
      await app.waitForText('Permit number');
      await app.goOffline();
      await admin.delete('custom-field-defs', id);
    },
  },
  { name: 'templates-list', login: 'admin', run: (app) => app.press('More', TEMPLATES) },
  { name: 'templates-empty', login: 'newCompany', run: (app) => app.press('More', TEMPLATES, 'Questionnaires') },
  {
    name: 'templates-form',
    login: 'admin',
    run: (app) => app.press('More', TEMPLATES, 'Questionnaires', /^Refrigeration readings/),
  },
  {
    name: 'templates-question',
    login: 'admin',
    run: (app) => app.press('More', TEMPLATES, 'Questionnaires', /^Refrigeration readings/, /^Overall condition/),
  },
  { name: 'custom-fields-list', login: 'admin', run: (app) => app.press('More', CUSTOM_FIELDS) },
  { name: 'custom-fields-empty', login: 'newCompany', run: (app) => app.press('More', CUSTOM_FIELDS) },
  { name: 'custom-fields-new', login: 'admin', run: (app) => app.press('More', CUSTOM_FIELDS, 'New field', 'Choice') },
];
