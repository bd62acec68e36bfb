const sharedColors = {
  primary: '#F59E0B',
  onPrimary: '#0F172A',
  dangerFill: '#DC2626',
  onDanger: '#FFFFFF',
  navy: '#061426',
  onNavy: '#FFFFFF',
  onNavyMuted: '#B6C2D4',
  switchThumb: '#FFFFFF',
  backdrop: '#020617',
  mediaControl: '#1E2C42',
  mediaScrim: '#020617B3',
  mediaDangerScrim: '#991B1BD9',
};

export const lightColors = {
  ...sharedColors,
  background: '#FAF9F6',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  fill: '#F3F4F6',
  border: '#E2E8F0',
  switchTrack: '#8492A6',
  text: '#0F172A',
  mutedText: '#5B6B82',
  primaryTint: '#FEF3C7',
  accent: '#C2410C',
  success: '#15803D',
  warning: '#92400E',
  danger: '#B91C1C',
  moneyCardGradient: ['#061426', '#173052'],
  tones: {
    neutral: { text: '#475569', fill: '#F1F5F9' },
    info: { text: '#1D4ED8', fill: '#DBEAFE' },
    violet: { text: '#6D28D9', fill: '#EDE9FE' },
    warning: { text: '#92400E', fill: '#FEF3C7' },
    success: { text: '#166534', fill: '#DCFCE7' },
    danger: { text: '#B91C1C', fill: '#FEE2E2' },
  },
};

export const darkColors = {
  ...sharedColors,
  background: '#09111F',
  surface: '#142033',
  raisedSurface: '#33455F',
  fill: '#1E2C42',
  border: '#27364D',
  switchTrack: '#5F7089',
  text: '#F1F5F9',
  mutedText: '#9AA8BD',
  primaryTint: '#3A2A0C',
  accent: '#FB923C',
  success: '#4ADE80',
  warning: '#FCD34D',
  danger: '#F87171',
  moneyCardGradient: ['#1E2C42', '#173052'],
  tones: {
    neutral: { text: '#CBD5E1', fill: '#243248' },
    info: { text: '#93C5FD', fill: '#172E5A' },
    violet: { text: '#C4B5FD', fill: '#30235C' },
    warning: { text: '#FCD34D', fill: '#3A2A0C' },
    success: { text: '#86EFAC', fill: '#103723' },
    danger: { text: '#FCA5A5', fill: '#481A20' },
  },
};

export const wheelColors = {
  tire: '#1C2330',
  barrel: '#0B0F16',
  brakeDisc: '#39424F',
  amber: '#F59E0B',
  bronze: '#C8934A',
  graphite: '#8792A6',
  silver: '#DDE3EC',
};

/** @typedef {keyof typeof lightColors.tones} Tone */
