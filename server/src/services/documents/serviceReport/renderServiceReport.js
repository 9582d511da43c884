import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { createTheme } from '../pdf/createTheme.js';
import { renderDocument } from '../pdf/renderDocument.js';
import { buildFileSections } from './fileSections.js';
import { buildSummaryBlocks } from './summaryBlocks.js';
import { buildWorkSections } from './workSections.js';

export async function renderServiceReport(rows) {
  const { company, logo, workOrder, view } = rows;
  const theme = createTheme(company);
  const { t } = theme;
  const file = await renderDocument(theme, { company, logo, title: t('report.title'), number: workOrder.number }, [
    ...buildSummaryBlocks(theme, rows),
    ...buildWorkSections(theme, view),
    ...buildFileSections(theme, view),
  ]);

  const values = { company: company.name, number: workOrder.number, title: getWorkOrderTitle(workOrder) };
  const paragraphs = [t('greeting'), t('report.mailBody', values), t('report.mailClosing')];
  return { ...file, mail: { language: company.language, subject: t('report.mailSubject', values), paragraphs } };
}
