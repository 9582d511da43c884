import { useTranslation } from 'react-i18next';
import { Badge } from '#components/atoms/Badge.jsx';
import { getSupplyState } from '#repositories/inventory/partCatalog.js';

const SUPPLY_TONES = { low: 'error', onOrder: 'new' };

/** Says that an unarchived `part` is low or on order, and renders nothing otherwise. */
export function SupplyBadge({ part, figures }) {
  const { t } = useTranslation('inventory');
  const state = getSupplyState(figures);
  return state && !part.archivedAt ? <Badge tone={SUPPLY_TONES[state]} label={t(`supply.${state}`)} /> : null;
}
