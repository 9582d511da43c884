import { getCoverageState } from '@wrenchbook/domain/equipment/coverage.js';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/atoms/Badge.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useToday } from '#hooks/useNow.js';

const ICONS = { warranty: 'shield-check-outline', contract: 'file-sign' };
const STATE_TONES = { active: 'success', ending: 'warning', ended: 'neutral' };

/** `kind` is warranty or contract. */
export function CoverageRow({ kind, endDate }) {
  const { t } = useTranslation('equipment');
  const { formatDate } = useFormatters();
  const { state, daysLeft } = getCoverageState(endDate, useToday());
  const rowProps = { icon: ICONS[kind], label: t(`coverage.label.${kind}`) };
  if (state === 'none')
    return <DetailRow {...rowProps} value={t(`coverage.none.${kind}`)} valueColor="textSecondary" />;

  const badgeLabel = state === 'ending' ? t('coverage.daysLeft', { count: daysLeft }) : t(`coverage.state.${state}`);
  return (
    <DetailRow
      {...rowProps}
      value={t(state === 'ended' ? 'coverage.endedOn' : 'coverage.endsOn', { date: formatDate(endDate) })}
      badge={<Badge tone={STATE_TONES[state]} label={badgeLabel} />}
    />
  );
}
