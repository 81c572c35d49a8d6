export const colors = {
  background: '#151718',
  surface: '#1E2024',
  card: '#24272C',
  border: 'rgba(255,255,255,0.05)',
  borderStrong: 'rgba(255,255,255,0.14)',
  scrim: 'rgba(0,0,0,0.6)',
  letterbox: '#000000',
  transparent: 'transparent',

  text: '#FFFFFF',
  textSecondary: '#BDC3CB',
  textMuted: '#A3A8AF',

  accent: '#8DC28A',
  textOnAccent: '#1A1A1A',
  accentFill: '#1A3326',

  green: '#8DC28A',
  amber: '#F0B830',
  red: '#F07B76',
  water: '#6FB1DC',
  coral: '#E8845C',
  slate: '#5B7A95',
} as const;

export type ColorToken = keyof typeof colors;

/** Foreground and background pairs, each with a contrast ratio above 4.5. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: '#30343A' },
  green: { foreground: 'green', background: colors.accentFill },
  amber: { foreground: 'amber', background: '#3A3018' },
  red: { foreground: 'red', background: '#3B2223' },
  water: { foreground: 'water', background: '#1B2F3C' },
} as const satisfies Record<string, { foreground: ColorToken; background: string }>;

export type Tone = keyof typeof tones;
