import { STATUS_TONES } from '@wrenchbook/domain/branding/colorTokens.js';
import { splitDescription } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { buildBoldText, buildFreeText, buildLabeledText, buildPanels } from '../pdf/blocks.js';

function buildCustomerPanel({ t }, { customer, branch, contact }) {
  return {
    label: t('terms:entity.customer'),
    lines: [
      buildBoldText(customer.name),
      branch?.name,
      branch?.address ?? customer.address,
      buildLabeledText(t('terms:entity.contact'), contact?.name),
    ],
  };
}

function buildEquipmentPanel({ t }, { equipment }) {
  return {
    label: t('terms:entity.equipment'),
    lines: [
      buildBoldText(equipment.name),
      buildLabeledText(t('terms:field.model'), equipment.model),
      buildLabeledText(t('report.serial'), equipment.serial),
    ],
  };
}

function buildWorkOrderPanel({ t, colors, formatInstantDate }, { workOrder }) {
  const { type, status, createdAt, completedAt, customerReference } = workOrder;
  const statusText = { text: t(`terms:value.${status}`), color: colors.tones[STATUS_TONES[status]].text };
  return {
    label: t('report.job'),
    lines: [
      buildBoldText([`${t(`terms:value.${type}`)} · `, statusText]),
      buildLabeledText(t('report.opened'), formatInstantDate(createdAt)),
      buildLabeledText(t('report.completed'), completedAt && formatInstantDate(completedAt)),
      buildLabeledText(t('report.reference'), customerReference),
    ],
  };
}

/** The request, and whom and what it concerns. */
export function buildSummaryBlocks(theme, rows) {
  const { title, details } = splitDescription(rows.workOrder);
  const panels = [
    rows.customer && buildCustomerPanel(theme, rows),
    rows.equipment && buildEquipmentPanel(theme, rows),
    buildWorkOrderPanel(theme, rows),
  ];
  return [
    { ...buildFreeText(title), fontSize: 16, bold: true, lineHeight: 1.3, marginTop: 22 },
    details && { ...buildFreeText(details), style: 'secondary', marginTop: 3 },
    buildPanels(theme, panels.filter(Boolean)),
  ];
}
