import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAdapters } from '#hooks/useEnvironment.js';
import { useToast } from '#hooks/useToast.js';
import { IconButton } from '../atoms/IconButton.jsx';
import { Row } from '../atoms/Row.jsx';

/** Keeps the digits of `phone`, with a pause before an extension. */
function toDialString(phone) {
  return phone.replace(/(ext\.?|x)\s*(?=\d+\s*$)/i, ',').replace(/[^\d+,]/g, '');
}

/** Buttons that call or email `contact` (`{ name, phone, email }`). A tablet that cannot do so copies the value. */
export function ContactButtons({ contact: { name, phone, email } }) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { showSuccess } = useToast();

  async function openOrCopy(url, value) {
    try {
      await Linking.openURL(url);
    } catch {
      await sharing.copyText(value);
      showSuccess(t('copiedValue', { value }));
    }
  }

  return (
    <Row>
      {Boolean(email) && (
        <IconButton
          isTinted
          icon="email-outline"
          label={t('emailPerson', { name })}
          onPress={() => openOrCopy(`mailto:${email}`, email)}
        />
      )}
      {Boolean(phone) && (
        <IconButton
          isTinted
          icon="phone-outline"
          label={t('callPerson', { name })}
          onPress={() => openOrCopy(`tel:${toDialString(phone)}`, phone)}
        />
      )}
    </Row>
  );
}
