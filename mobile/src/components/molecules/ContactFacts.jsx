import { useTranslation } from 'react-i18next';
import { ContactButtons } from './ContactButtons.jsx';
import { DetailRow } from './DetailRow.jsx';
import { RowGroup } from './RowGroup.jsx';

/** The phone number and email address of a customer or contact, each with its button, above any further rows. */
export function ContactFacts({ contact: { name, phone, email }, children }) {
  const { t } = useTranslation('terms');

  return (
    <RowGroup>
      {Boolean(phone) && (
        <DetailRow label={t('field.phone')} value={phone} accessory={<ContactButtons contact={{ name, phone }} />} />
      )}
      {Boolean(email) && (
        <DetailRow label={t('field.email')} value={email} accessory={<ContactButtons contact={{ name, email }} />} />
      )}
      {children}
    </RowGroup>
  );
}
