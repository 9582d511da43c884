import { useTranslation } from 'react-i18next';
import { ContactFacts } from '#components/molecules/ContactFacts.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { ArchivedMessage } from '#components/organisms/ArchivedMessage.jsx';
import { CustomFieldValues } from '#components/organisms/CustomFieldValues.jsx';

export function SupplierFacts({ supplier }) {
  const { address, notes } = supplier;
  const { t } = useTranslation('terms');

  return (
    <>
      <ArchivedMessage entity="supplier" row={supplier} />
      <ContactFacts contact={supplier}>
        {Boolean(address) && <DetailRow label={t('field.address')} value={address} />}
        {Boolean(notes) && <DetailRow label={t('field.notes')} value={notes} />}
      </ContactFacts>
      <CustomFieldValues entity="supplier" row={supplier} />
    </>
  );
}
