import { NOTIFICATION_EVENTS } from '@wrenchbook/domain/notifications/notificationRule.js';
import { compareByCreation } from '@wrenchbook/domain/values/sorting.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Badge } from '#components/atoms/Badge.jsx';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { useRows } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { isExpiryEvent } from '#repositories/settings/ruleEvents.js';
import { NotificationRuleSheet } from './NotificationRuleSheet.jsx';

const EVENT_ICONS = {
  warranty_ending: 'shield-check-outline',
  contract_ending: 'file-sign',
  wo_assigned: 'account-hard-hat-outline',
  wo_completed: 'check-circle-outline',
};

const compareRules = (first, second) => second.leadDays - first.leadDays || compareByCreation(first, second);

function NotificationRuleRow({ rule: { event, leadDays, recipients, active }, onPress }) {
  const { t } = useTranslation('settings');
  const leadText = leadDays > 0 ? t('rules.daysBefore', { count: leadDays }) : t('rules.onEndDate');
  return (
    <ListRow
      icon={active ? EVENT_ICONS[event] : 'bell-off-outline'}
      tone={active ? undefined : 'neutral'}
      title={isExpiryEvent(event) ? leadText : t('rules.immediately')}
      subtitle={joinDetails(...recipients.map((kind) => t(`terms:value.${kind}`)))}
      trailing={active ? undefined : <Badge label={t('rules.paused')} />}
      onPress={onPress}
    />
  );
}

export function NotificationRulesScreen() {
  const { t } = useTranslation('settings');
  const showOverlay = useOverlay();
  const rules = useRows('notificationRule');
  const showRuleSheet = (props) => showOverlay(NotificationRuleSheet, props);

  function renderSection(event) {
    const title = t(`terms:value.${event}`);
    const eventRules = rules.filter((rule) => rule.event === event).sort(compareRules);
    const addAction = {
      label: t('common:add'),
      'aria-label': t('rules.addFor', { event: title }),
      onPress: () => showRuleSheet({ event }),
    };
    return (
      <Section key={event} title={title} action={eventRules.length === 0 && addAction} emptyText={t('rules.empty')}>
        {eventRules.map((rule) => (
          <NotificationRuleRow key={rule.id} rule={rule} onPress={() => showRuleSheet({ rule })} />
        ))}
      </Section>
    );
  }

  return (
    <Screen title={t('account:more.NotificationRules.title')}>
      <ScrollContent isRefreshable hasFloatingButton gap="lg">
        <AppText color="textSecondary">{t('rules.introduction')}</AppText>
        {NOTIFICATION_EVENTS.map(renderSection)}
      </ScrollContent>
      <FloatingButton label={t('rules.new')} onPress={showRuleSheet} />
    </Screen>
  );
}
