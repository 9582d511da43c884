import { STATUS_TONES } from '@wrenchbook/domain/branding/colorTokens.js';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge.jsx';

/** The status of a work order or a purchase order. */
export function StatusBadge({ status }) {
  const { t } = useTranslation('terms');
  return <Badge label={t(`value.${status}`)} tone={STATUS_TONES[status]} />;
}
