import { compareStrings } from '@wrenchbook/domain/values/sorting.js';
import { EVENT_KINDS } from '@wrenchbook/domain/workOrders/workOrderEvent.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { useRows } from '#hooks/useRows.js';
import { ActivityRow } from './ActivityRow.jsx';

const FIRST_EVENT_COUNT = 5;
const MORE_EVENT_COUNT = 30;

/** Newest first. The events of one mutation share their time, and follow the order of EVENT_KINDS. */
function compareEvents(first, second) {
  return (
    compareStrings(second.createdAt, first.createdAt) ||
    EVENT_KINDS.indexOf(second.kind) - EVENT_KINDS.indexOf(first.kind)
  );
}

export function ActivitySection({ workOrderId }) {
  const { t } = useTranslation('workOrders');
  const [visibleCount, setVisibleCount] = useState(FIRST_EVENT_COUNT);
  const events = [...useRows('workOrderEvent', { workOrderId })].sort(compareEvents);

  return (
    <Section title={t('activity')}>
      {events.slice(0, visibleCount).map((event) => (
        <ActivityRow key={event.id} event={event} />
      ))}
      {events.length > visibleCount && (
        <ActionButton
          variant="text"
          label={t('common:showMore')}
          onPress={() => setVisibleCount(visibleCount + MORE_EVENT_COUNT)}
        />
      )}
    </Section>
  );
}
