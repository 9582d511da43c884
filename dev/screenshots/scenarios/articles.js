const KNOWLEDGE_BASE = /^Knowledge base/;

export const scenarios = [
  { name: 'list', login: 'admin', run: (app) => app.press('More', KNOWLEDGE_BASE) },
  { name: 'empty', login: 'newCompany', run: (app) => app.press('More', KNOWLEDGE_BASE) },
  {
    name: 'no-matches',
    login: 'admin',
    async run(app) {
      await app.press('More', KNOWLEDGE_BASE);
      await app.type('Model, fault or topic', 'zzz');
    },
  },
  {
    name: 'model-search',
    login: 'technician',
    run: (app) => app.press(/Walk-in cooler not holding temp/, KNOWLEDGE_BASE),
  },
  { name: 'reading-office', login: 'admin', run: (app) => app.press('More', KNOWLEDGE_BASE, /Diagnosing a warm/) },
  { name: 'reading-portal', login: 'portal', run: (app) => app.press('More', KNOWLEDGE_BASE, /Cooler running warm/) },
  {
    name: 'form',
    login: 'admin',
    height: 1000,
    run: (app) => app.press('More', KNOWLEDGE_BASE, /Koldline controller/, 'Edit'),
  },
];
