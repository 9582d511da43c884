import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';

const SETUP_ICONS = { Team: 'account-multiple-plus-outline', Import: 'table-arrow-up', Branding: 'palette-outline' };

/** What the office of a new company sees. */
export function FirstWorkOrderPrompt() {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();

  return (
    <ScrollContent isRefreshable>
      <EmptyState
        icon="clipboard-plus-outline"
        title={t('first.title')}
        message={t('first.message')}
        action={{ label: t('first.action'), icon: 'plus', onPress: () => navigation.navigate('WorkOrderForm') }}
      />
      <Section title={t('first.setup')}>
        {Object.entries(SETUP_ICONS).map(([routeName, icon]) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={t(`first.${routeName}.title`)}
            subtitle={t(`first.${routeName}.hint`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </Section>
    </ScrollContent>
  );
}
