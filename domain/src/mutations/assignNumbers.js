const NUMBER_LENGTH = 5;
const PURCHASE_ORDER_PREFIX = 'PO-';
const COUNTER_FIELDS = { workOrder: 'nextWoNumber', purchaseOrder: 'nextPoNumber' };

export function formatDocumentNumber(prefix, counter) {
  return `${prefix ?? ''}${String(counter).padStart(NUMBER_LENGTH, '0')}`;
}

/** Numbers the new work orders and purchase orders in `unitOfWork`. Only the server runs this. */
export async function assignNumbers(unitOfWork, companyId) {
  for (const { entity, id, row } of unitOfWork.changes.listChanges()) {
    const counterField = COUNTER_FIELDS[entity];
    if (!counterField || row?.number !== null) continue;

    const company = await unitOfWork.getRow('company', companyId);
    const prefix = entity === 'workOrder' ? company.woPrefix : PURCHASE_ORDER_PREFIX;
    unitOfWork.changes.setRow(entity, id, { ...row, number: formatDocumentNumber(prefix, company[counterField]) });
    unitOfWork.changes.setRow('company', companyId, { ...company, [counterField]: company[counterField] + 1 });
  }
}
