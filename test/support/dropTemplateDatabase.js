import { dropDatabase } from '../../dev/database.js';

export default async function dropTemplateDatabase() {
  await dropDatabase(process.env.TEMPLATE_DATABASE_URL);
}
