import { buildCustomerView } from '@wrenchbook/domain/workOrders/customerView.js';
import { useAttachments } from '../useAttachments.js';
import { useRows } from '../useRows.js';

/** Returns the `buildCustomerView` of a work order, with the files that still wait to be uploaded. */
export function useCustomerView(workOrderId) {
  const filter = { workOrderId };
  const { photos, documents, signatures } = useAttachments(workOrderId);
  return buildCustomerView({
    laborEntries: useRows('laborEntry', filter),
    partUsages: useRows('partUsage', filter),
    tasks: useRows('workOrderTask', filter),
    questionnaireResponses: useRows('questionnaireResponse', filter),
    notes: useRows('note', filter),
    attachments: [...photos, ...documents, ...signatures],
    users: useRows('user'),
  });
}
