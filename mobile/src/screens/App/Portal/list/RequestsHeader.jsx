import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { ContactButtons } from '#components/molecules/ContactButtons.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { CompanyLogo } from '#components/organisms/CompanyLogo.jsx';
import { HoursBankCard } from '#components/organisms/hoursBanks/HoursBankCard.jsx';
import { useAttachments } from '#hooks/useAttachments.js';
import { useToday } from '#hooks/useNow.js';
import { useCompany, useRows } from '#hooks/useRows.js';
import { findReportedBank } from '#repositories/customers/hoursBanks.js';

/** The service company, and the hours bank that is charged next. */
export function RequestsHeader({ hasOpenRequests }) {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const company = useCompany();
  const logo = useAttachments(company.id).photos.at(-1);
  const bank = findReportedBank(useRows('hoursBank'), [], useToday());

  return (
    <Column gap="md">
      <Row gap="md">
        <CompanyLogo attachment={logo} />
        <Column flex={1}>
          <AppText weight="medium" numberOfLines={2}>
            {company.name}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t('provider')}
          </AppText>
        </Column>
        <ContactButtons contact={company} />
      </Row>
      {bank && <HoursBankCard bank={bank} onPress={() => navigation.navigate('PortalHours')} />}
      {hasOpenRequests && <SectionHeader title={t('openRequests')} />}
    </Column>
  );
}
