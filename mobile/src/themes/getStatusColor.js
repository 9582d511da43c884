import { STATUS_TONES } from '@wrenchbook/domain/branding/colorTokens.js';

/** Returns the color token or tone that marks `status` in stripes and bars. */
export function getStatusColor(status) {
  return status === 'in_progress' ? 'accent' : STATUS_TONES[status];
}
