import { ACTIVE_STATUSES, READ_ONLY_STATUSES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useUserNames } from '#hooks/formatting/useUserNames.js';
import { useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { getStatusColor } from '#themes/getStatusColor.js';

const EVENT_COLORS = {
  created: 'new',
  assigned: 'info',
  visit_booked: 'info',
  timer_started: 'accent',
  timer_stopped: 'accent',
  labor_added: 'accent',
};

function getStatusEventName({ from, to }) {
  if (READ_ONLY_STATUSES.includes(from)) return 'reopened';
  if (!ACTIVE_STATUSES.includes(to)) return to;
  return from === 'completed' ? 'sent_back' : 'resumed';
}

export function ActivityRow({ event }) {
  const { t } = useTranslation('workOrders');
  const { formatDayTime, formatHours, formatInstant, formatNumber } = useFormatters();
  const details = event.details ?? {};
  const author = useRow('user', event.createdBy);
  const userNames = useUserNames(details.userIds ?? []);
  const isStatusChange = event.kind === 'status_changed';

  const title = t(`event.${isStatusChange ? getStatusEventName(details) : event.kind}`, {
    name: details.name,
    users: userNames,
    fields: details.fields?.map((field) => t(`terms:field.${field}`).toLowerCase()).join(', '),
    hours: formatHours(details.hours),
    quantity: formatNumber(details.quantity),
    time: details.startsAt && formatDayTime(details.startsAt),
  });
  const color = isStatusChange ? getStatusColor(details.to) : (EVENT_COLORS[event.kind] ?? 'outline');

  return (
    <ListRow
      leading={<Icon name="circle" size={12} color={color} />}
      title={title}
      subtitle={joinDetails(author?.name ?? t('automatic'), formatInstant(event.createdAt))}
    >
      {Boolean(details.reason) && <AppText variant="small">“{details.reason}”</AppText>}
    </ListRow>
  );
}
