export const DEFAULT_PRIMARY_COLOR = '#0A3D6E';
export const DEFAULT_ACCENT_COLOR = '#F2A71B';

export const LIGHT_COLORS = {
  toolbar: DEFAULT_PRIMARY_COLOR,
  tabStrip: '#082F55',
  timerBar: '#082F55',
  onToolbar: '#FFFFFF',
  onToolbarSecondary: '#D3DEEA',
  toolbarField: '#FFFFFF24',
  toolbarAccent: DEFAULT_ACCENT_COLOR,
  primary: DEFAULT_PRIMARY_COLOR,
  onPrimary: '#FFFFFF',
  primaryTint: '#E3EDF7',
  accent: DEFAULT_ACCENT_COLOR,
  onAccent: '#111827',
  background: '#F3F4F6',
  surface: '#FFFFFF',
  border: '#E2E5EA',
  outline: '#8A94A3',
  text: '#111827',
  textSecondary: '#566070',
  backdrop: '#111827',
  tones: {
    new: { text: '#1D4ED8', fill: '#DBEAFE' },
    info: { text: '#05636E', fill: '#D3F3F1' },
    warning: { text: '#8A4B00', fill: '#FDEBC4' },
    hold: { text: '#5B3FB5', fill: '#EAE4FB' },
    success: { text: '#1B6B2A', fill: '#DCF5E1' },
    error: { text: '#B3141B', fill: '#FDE3E3' },
    neutral: { text: '#4B5563', fill: '#E9EBEF' },
  },
};

export const DARK_COLORS = {
  ...LIGHT_COLORS,
  toolbar: '#16202C',
  tabStrip: '#16202C',
  primary: '#8DBDEE',
  onPrimary: '#111827',
  primaryTint: '#1D3247',
  background: '#0E1319',
  surface: '#1A222C',
  border: '#2C3744',
  outline: '#66727F',
  text: '#F3F4F6',
  textSecondary: '#A3ADBB',
  backdrop: '#000000',
  tones: {
    new: { text: '#9DBFFF', fill: '#1B2F57' },
    info: { text: '#7ADBD8', fill: '#10393C' },
    warning: { text: '#F8C766', fill: '#43300C' },
    hold: { text: '#C4B5FD', fill: '#30275A' },
    success: { text: '#86DB98', fill: '#15381E' },
    error: { text: '#FF9C9C', fill: '#4A1A1C' },
    neutral: { text: '#B6BEC9', fill: '#2A333F' },
  },
};

/** The tone of each work order and purchase order status. */
export const STATUS_TONES = {
  new: 'new',
  assigned: 'info',
  in_progress: 'warning',
  on_hold: 'hold',
  completed: 'success',
  closed: 'neutral',
  cancelled: 'neutral',
  draft: 'neutral',
  sent: 'new',
  partially_received: 'warning',
  received: 'success',
};
