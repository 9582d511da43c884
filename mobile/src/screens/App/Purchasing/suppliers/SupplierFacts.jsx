import { useTranslation } from 'react-i18next';
import { ContactButtons } from '#components/molecules/ContactButtons.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { ArchivedMessage } from '#components/organisms/ArchivedMessage.jsx';
import { CustomFieldValues } from '#components/organisms/CustomFieldValues.jsx';

export function SupplierFacts({ supplier }) {
  const { name, phone, email, address, notes } = supplier;
  const { t } = useTranslation('terms');

  return (
    <>
      <ArchivedMessage entity="supplier" row={supplier} />
      <RowGroup>
        {Boolean(phone) && (
          <DetailRow label={t('field.phone')} value={phone} accessory={<ContactButtons contact={{ name, phone }} />} />
        )}
        {Boolean(email) && (
          <DetailRow label={t('field.email')} value={email} accessory={<ContactButtons contact={{ name, email }} />} />
        )}
        {Boolean(address) && <DetailRow label={t('field.address')} value={address} />}
        {Boolean(notes) && <DetailRow label={t('field.notes')} value={notes} />}
      </RowGroup>
      <CustomFieldValues entity="supplier" row={supplier} />
    </>
  );
}
