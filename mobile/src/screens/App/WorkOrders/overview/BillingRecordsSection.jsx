import { useTranslation } from 'react-i18next';
import { OnlinePagesFooter } from '#components/molecules/OnlinePagesFooter.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { useOnlinePages } from '#hooks/online/useOnlineQuery.js';
import { useRefetchWhenSynced } from '#hooks/online/useRefetchWhenSynced.js';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';
import { BillingRecordRow } from './BillingRecordRow.jsx';

const COLLECTION_PATH = '/api/v1/billing-records';

/** Billing records are never stored on a phone, so listing and deleting them need the server. */
export function BillingRecordsSection({ workOrder }) {
  const { t } = useTranslation('office');
  const { api } = useSession();
  const { showSuccess } = useToast();
  const query = useOnlinePages(COLLECTION_PATH, { workOrderId: workOrder.id });
  useRefetchWhenSynced(query.refetch);
  // Many work orders have no record, so a skeleton would only make the tab jump.
  if (query.isPending) return null;

  async function handleDelete(id) {
    await api.delete(`${COLLECTION_PATH}/${id}`);
    showSuccess(t('billing.undone'));
    await query.refetch();
  }

  return (
    <>
      <Section title={t('billing.records')}>
        {query.items.map((record) => (
          <BillingRecordRow key={record.id} record={record} customerId={workOrder.customerId} onDelete={handleDelete} />
        ))}
      </Section>
      <OnlinePagesFooter query={query} offlineMessage={t('billing.recordsNeedConnection')} />
    </>
  );
}
