import { createNotFoundError } from '@wrenchbook/domain/errors/DomainError.js';
import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useShareDownload } from '#hooks/online/useShareDownload.js';
import { useSession } from '#hooks/useSession.js';

/** Returns the steps that send `purchaseOrder`. The server builds its PDF, so all but `markSent` need a connection. */
export function useOrderSending({ id }) {
  const { api, syncClient, runSyncOrThrow } = useSession();
  const [shareDownload] = useShareDownload();
  const getPurchaseOrder = () => syncClient.database.getRow('purchaseOrder', id);

  /** Rejects unless the server has the order as this device shows it. */
  async function syncOrder() {
    await runSyncOrThrow();
    if (!getPurchaseOrder()) throw createNotFoundError('purchaseOrder', id);
  }

  async function markSent() {
    const purchaseOrder = getPurchaseOrder();
    if (purchaseOrder.status === 'draft')
      await syncClient.save([buildUpdate('purchaseOrder', purchaseOrder, { status: 'sent' })]);
  }

  /** Syncs first, so that a draft stays a draft when its PDF cannot be sent. */
  async function markSentOnline() {
    await syncOrder();
    await markSent();
  }

  async function sharePdf() {
    await syncOrder();
    const fileName = `${getPurchaseOrder().number}.pdf`;
    await shareDownload({ path: `/api/v1/purchase-orders/${id}/order.pdf`, fileName, mime: 'application/pdf' });
  }

  async function sendByEmail(to) {
    await markSentOnline();
    await syncOrder();
    return api.post(`/api/v1/purchase-orders/${id}/order-email`, { to });
  }

  async function sendBySharing() {
    await markSentOnline();
    await sharePdf();
  }

  return { markSent, sharePdf, sendByEmail, sendBySharing };
}
