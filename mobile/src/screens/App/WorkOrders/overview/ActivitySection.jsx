import { compareStrings } from '@wrenchbook/domain/values/sorting.js';
import { EVENT_KINDS } from '@wrenchbook/domain/workOrders/workOrderEvent.js';
import { useTranslation } from 'react-i18next';
import { Section } from '#components/molecules/Section.jsx';
import { usePagedRows } from '#components/molecules/usePagedRows.jsx';
import { useRows } from '#hooks/useRows.js';
import { ActivityRow } from './ActivityRow.jsx';

const FIRST_EVENT_COUNT = 5;

/** Newest first. The events of one mutation share their time, and follow the order of EVENT_KINDS. */
function compareEvents(first, second) {
  return (
    compareStrings(second.createdAt, first.createdAt) ||
    EVENT_KINDS.indexOf(second.kind) - EVENT_KINDS.indexOf(first.kind)
  );
}

export function ActivitySection({ workOrderId }) {
  const { t } = useTranslation('workOrders');
  const events = [...useRows('workOrderEvent', { workOrderId })].sort(compareEvents);
  const { rows } = usePagedRows(events, (event) => <ActivityRow key={event.id} event={event} />, FIRST_EVENT_COUNT);

  return <Section title={t('activity')}>{rows}</Section>;
}
