import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Avatar } from '#components/atoms/Avatar.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { ContactFacts } from '#components/molecules/ContactFacts.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { ArchivedMessage } from '#components/organisms/ArchivedMessage.jsx';
import { CustomFieldValues } from '#components/organisms/CustomFieldValues.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useCurrentUser } from '#hooks/useRows.js';
import { BranchRow } from '../branches/BranchRow.jsx';
import { BranchSheet } from '../branches/BranchSheet.jsx';
import { ContactRow } from '../contacts/ContactRow.jsx';
import { ContactSheet } from '../contacts/ContactSheet.jsx';
import { HoursBanksSection } from '../hoursBanks/HoursBanksSection.jsx';
import { LocationCard } from '../location/LocationCard.jsx';
import { LaborRatesSection } from '../rates/LaborRatesSection.jsx';
import { ChildRowsSection } from './ChildRowsSection.jsx';

export function CustomerOverview({ customer }) {
  const { t } = useTranslation('customers');
  const { role } = useCurrentUser();

  return (
    <ScrollContent isRefreshable>
      <ArchivedMessage entity="customer" row={customer} message={t('archivedMessage')} />
      <Row gap="md">
        <Avatar name={customer.name} size={40} />
        <Column flex={1}>
          <AppText variant="headline" selectable>
            {customer.name}
          </AppText>
        </Column>
      </Row>
      <LocationCard site={customer} />
      <ContactFacts contact={customer}>
        {Boolean(customer.notes) && <DetailRow label={t('terms:field.notes')} value={customer.notes} />}
      </ContactFacts>
      <ChildRowsSection
        entity="contact"
        customerId={customer.id}
        CreateSheet={ContactSheet}
        renderRow={(contact) => <ContactRow key={contact.id} contact={contact} />}
      />
      <ChildRowsSection
        entity="branch"
        customerId={customer.id}
        CreateSheet={BranchSheet}
        renderRow={(branch) => <BranchRow key={branch.id} branch={branch} />}
      />
      {canRead(role, 'hoursBank') && <HoursBanksSection customerId={customer.id} />}
      {canRead(role, 'laborRate') && <LaborRatesSection customer={customer} />}
      <CustomFieldValues entity="customer" row={customer} />
    </ScrollContent>
  );
}
