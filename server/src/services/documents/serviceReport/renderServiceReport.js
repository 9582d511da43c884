import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { loadImages, loadLogo } from '../loadImages.js';
import { createTheme } from '../pdf/createTheme.js';
import { renderDocument } from '../pdf/renderDocument.js';
import { readServiceReportRows } from '../readDocumentRows.js';
import { buildFileSections } from './fileSections.js';
import { buildSummaryBlocks } from './summaryBlocks.js';
import { buildWorkSections } from './workSections.js';

const SIGNATURE_OPTIONS = { format: 'png', maxSize: 800 };

/** Many photos get fewer pixels each, so that the report stays small enough for email. */
function getPhotoOptions(photoCount) {
  return { format: 'jpeg', maxSize: photoCount <= 24 ? 1024 : 512 };
}

/** Returns `{ fileName, bytes, mail }`, where `mail` is the message that accompanies the report. */
export async function renderServiceReport(context, actor, workOrderId) {
  const rows = await readServiceReportRows(context, actor, workOrderId);
  const { company, workOrder, view } = rows;
  const logo = await loadLogo(context, rows);
  const photos = await loadImages(context, company.id, view.photos, getPhotoOptions(view.photos.length));
  const signatures = await loadImages(context, company.id, view.signatures, SIGNATURE_OPTIONS);

  const theme = createTheme(company);
  const { t } = theme;
  const file = await renderDocument(theme, { company, logo, title: t('report.title'), number: workOrder.number }, [
    ...buildSummaryBlocks(theme, rows),
    ...buildWorkSections(theme, view),
    ...buildFileSections(theme, { photos, documents: view.documents, signatures }),
  ]);

  const values = { company: company.name, number: workOrder.number, title: getWorkOrderTitle(workOrder) };
  const paragraphs = [t('greeting'), t('report.mailBody', values), t('report.mailClosing')];
  return { ...file, mail: { language: company.language, subject: t('report.mailSubject', values), paragraphs } };
}
