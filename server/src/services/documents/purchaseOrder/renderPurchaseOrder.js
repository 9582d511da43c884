import { isPlaced } from '@wrenchbook/domain/purchasing/isPlaced.js';
import { buildBoldText, buildLabeledText, buildPanels, buildSection, SECTION_GAP } from '../pdf/blocks.js';
import { createTheme } from '../pdf/createTheme.js';
import { renderDocument } from '../pdf/renderDocument.js';
import { buildLineTable } from './buildLineTable.js';

/** A warehouse without an address, such as a truck, takes deliveries at the company's. */
function listShipToLines({ purchaseOrder, company, shipTo }) {
  if (purchaseOrder.shipToKind === 'customer') return [buildBoldText(shipTo?.name), shipTo?.address, shipTo?.phone];
  return [buildBoldText(company.name), shipTo?.name, shipTo?.address ?? company.addressText, company.phone];
}

function listOrderLines({ t, colors, formatInstantDate }, purchaseOrder) {
  const { number, status, sentAt, createdAt } = purchaseOrder;
  return [
    buildBoldText(number),
    buildLabeledText(t('date'), formatInstantDate(sentAt ?? createdAt)),
    !isPlaced(purchaseOrder) && { text: t(`terms:value.${status}`), bold: true, color: colors.tones.error.text },
  ];
}

function buildAddressPanels(theme, rows) {
  const { t } = theme;
  const { name, address, phone, email } = rows.supplier;
  return buildPanels(theme, [
    { label: t('terms:entity.supplier'), lines: [buildBoldText(name), address, phone, email] },
    { label: t('terms:field.shipToKind'), lines: listShipToLines(rows) },
    { label: t('order.order'), lines: listOrderLines(theme, rows.purchaseOrder) },
  ]);
}

export async function renderPurchaseOrder(rows) {
  const { company, logo } = rows;
  const { number, notes } = rows.purchaseOrder;
  const theme = createTheme(company);
  const { t } = theme;
  const values = { company: company.name, number };
  const file = await renderDocument(theme, { company, logo, title: t('order.title'), number }, [
    buildAddressPanels(theme, rows),
    buildLineTable(theme, rows),
    notes && buildSection(theme, { title: t('terms:field.notes'), widths: ['*'], rows: [[notes]] }),
    { text: t('order.instructions', values), style: 'secondary', marginTop: SECTION_GAP },
  ]);

  const paragraphs = [t('greeting'), t('order.mailBody', values), t('order.instructions', values)];
  return { ...file, mail: { language: company.language, subject: t('order.mailSubject', values), paragraphs } };
}
