import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Badge } from '#components/atoms/Badge.jsx';
import { useScheduleFormatters } from '#hooks/formatting/useScheduleFormatters.js';

/** Warns of overlapping visits in a technician's `day`, or else says when they are free. */
export function AvailabilityLabel({ day, align }) {
  const { t } = useTranslation('schedule');
  const { formatAvailability } = useScheduleFormatters();
  if (day.visits.some((visit) => visit.hasOverlap)) return <Badge tone="error" label={t('availability.overlap')} />;

  return (
    <AppText variant="small" color="textSecondary" align={align}>
      {formatAvailability(day)}
    </AppText>
  );
}
