import { useTranslation } from 'react-i18next';
import { Avatar } from '#components/atoms/Avatar.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { TabScreen } from '#components/organisms/TabScreen.jsx';
import { useHasRoute } from '#hooks/routing/useHasRoute.js';
import { useCompany, useCurrentUser } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';

/** Each section maps route names to icons. A role sees the routes that it has. */
const SECTIONS = {
  library: { EquipmentList: 'fridge-industrial-outline', Articles: 'book-open-page-variant-outline' },
  office: {
    Reports: 'chart-bar',
    Billing: 'receipt-text-outline',
    Import: 'table-arrow-up',
    Export: 'tray-arrow-down',
  },
  settings: {
    Team: 'account-multiple-outline',
    CompanySettings: 'office-building-outline',
    Branding: 'palette-outline',
    Templates: 'format-list-checks',
    CustomFields: 'form-textbox',
    NotificationRules: 'bell-cog-outline',
    ApiKeys: 'key-outline',
  },
};

export function MoreScreen({ navigation }) {
  const { t } = useTranslation('account');
  const user = useCurrentUser();
  const company = useCompany();
  const hasRoute = useHasRoute();

  return (
    <TabScreen title={t('common:tabs.More')}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            aria-label={t('title')}
            leading={<Avatar name={user.name} size={48} />}
            title={user.name}
            titleLines={2}
            subtitle={joinDetails(t(`terms:value.${user.role}`), company.name)}
            onPress={() => navigation.navigate('Account')}
          />
        </RowGroup>
        {Object.entries(SECTIONS).map(([section, icons]) => (
          <Section key={section} title={t(`more.${section}`)}>
            {Object.keys(icons)
              .filter(hasRoute)
              .map((name) => (
                <ListRow
                  key={name}
                  icon={icons[name]}
                  title={t(`more.${name}.title`)}
                  subtitle={t(`more.${name}.hint`)}
                  onPress={() => navigation.navigate(name)}
                />
              ))}
          </Section>
        ))}
      </ScrollContent>
    </TabScreen>
  );
}
