import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '#components/atoms/IconButton.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { BadgeRow } from '#components/molecules/BadgeRow.jsx';
import { ContactButtons } from '#components/molecules/ContactButtons.jsx';
import { ContactFacts } from '#components/molecules/ContactFacts.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { CustomFieldValues } from '#components/organisms/CustomFieldValues.jsx';
import { MenuSheet } from '#components/organisms/MenuSheet.jsx';
import { useRemovalActions } from '#components/organisms/useRemovalActions.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { spacing } from '#themes/layout.js';
import { ContactSheet } from './ContactSheet.jsx';
import { usePortalAccess } from './usePortalAccess.js';

/** Calls the contact (emails one without a phone), and opens its details and actions, portal access among them. */
export function ContactRow({ contact }) {
  const { t } = useTranslation('customers');
  const { role } = useCurrentUser();
  const showOverlay = useOverlay();
  const branch = useRow('branch', contact.branchId);
  const { portalUser, actions: portalActions } = usePortalAccess(contact);
  const removalActions = useRemovalActions('contact', contact);
  const editAction = canWrite(role, 'contact', 'update') && {
    icon: 'pencil-outline',
    label: t('contact.edit'),
    onPress: () => showOverlay(ContactSheet, { customerId: contact.customerId, contact }),
  };
  const position = joinDetails(contact.isPrimary && t('contact.primary'), branch?.name);
  const portalBadge = portalUser?.firstSignedInAt
    ? { tone: 'success', label: t('portal.active') }
    : { tone: 'warning', label: t('portal.invited') };

  function handlePress() {
    showOverlay(MenuSheet, {
      title: contact.name,
      message: position,
      // Access is managed from this row, so the row stays while the access is active.
      actions: [editAction, ...portalActions, ...(portalUser ? [] : removalActions)],
      children: (
        <>
          <ContactFacts contact={contact}>
            {portalUser && <DetailRow label={t('portal.signsInAs')} value={portalUser.email} />}
          </ContactFacts>
          <CustomFieldValues entity="contact" row={contact} />
        </>
      ),
    });
  }

  return (
    <ListRow
      title={contact.name}
      titleLines={2}
      subtitle={position || (contact.phone ?? contact.email)}
      accessory={
        <Row gap="xs" style={styles.buttons}>
          <ContactButtons contact={contact.phone ? { ...contact, email: null } : contact} />
          <IconButton
            icon="dots-vertical"
            color="textSecondary"
            label={t('contact.moreActions', { name: contact.name })}
            onPress={handlePress}
          />
        </Row>
      }
      onPress={handlePress}
    >
      <BadgeRow badges={[portalUser && portalBadge, contact.archivedAt && { label: t('common:archived') }]} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ buttons: { marginRight: -spacing.md } });
