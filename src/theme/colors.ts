export const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F5F5F5',
  /** Sheets, dialogs and menus. */
  overlay: '#FFFFFF',
  textPrimary: '#0A0A0A',
  textSecondary: '#525252',
  textHint: '#6B6B6B',
  divider: '#E5E5E5',
  outline: '#8C8C8C',
  error: '#A32D2D',
  errorContainer: '#FBECEA',
  warning: '#8A5A00',
  warningContainer: '#FEF3E2',
  success: '#1B6B43',
  successContainer: '#E8F4EC',
  withdrawalFill: '#A32D2D',
  onFill: '#FFFFFF',
  fillDivider: 'rgba(255, 255, 255, 0.3)',
  highlight: '#FFD23F',
  onHighlight: '#0A0A0A',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  photoBand: 'rgba(0, 0, 0, 0.68)',
  transparent: 'transparent',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#080808',
  surface: '#1A1A1A',
  overlay: '#121212',
  textPrimary: '#FFFFFF',
  textSecondary: '#B3B3B3',
  textHint: '#969696',
  divider: '#2A2A2A',
  outline: '#6E6E6E',
  error: '#FF7B7F',
  errorContainer: '#3A1714',
  warning: '#FFC978',
  warningContainer: '#3A2E12',
  success: '#6FD49C',
  successContainer: '#12301F',
  backdrop: 'rgba(0, 0, 0, 0.72)',
};

/** Pairs of a fill and the color of the content on it. */
export const TONES = {
  neutral: { fill: 'surface', content: 'textSecondary' },
  solid: { fill: 'textPrimary', content: 'background' },
  outlined: { fill: 'transparent', content: 'textPrimary' },
  warning: { fill: 'warningContainer', content: 'warning' },
  error: { fill: 'errorContainer', content: 'error' },
  success: { fill: 'successContainer', content: 'success' },
  withdrawal: { fill: 'withdrawalFill', content: 'onFill' },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;
export type Tone = keyof typeof TONES;
