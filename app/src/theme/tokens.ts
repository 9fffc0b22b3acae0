export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { sm: 6, md: 8, lg: 12, xl: 16, pill: 999 } as const;

export const size = {
  touch: 44,
  header: 56,
  sidebar: 280,
  panel: 400,
  dialog: 400,
  sheet: 520,
  column: 720,
  content: 1200,
} as const;

export const breakpoints = { wide: 768, split: 1200 } as const;

export const weights = { regular: '400', semibold: '600', bold: '700' } as const;

export const typeScale = {
  title: { fontSize: 24, lineHeight: 30, fontWeight: weights.bold },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: weights.bold },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: weights.semibold },
  label: { fontSize: 16, lineHeight: 22, fontWeight: weights.semibold },
  message: { fontSize: 15, lineHeight: 22, fontWeight: weights.regular },
  body: { fontSize: 14, lineHeight: 20, fontWeight: weights.regular },
  small: { fontSize: 13, lineHeight: 18, fontWeight: weights.regular },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: weights.regular },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: weights.semibold },
} as const;
export type TextVariant = keyof typeof typeScale;

const light = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  inset: '#F8F9FA',
  border: '#E1E5E9',
  text: '#1A1A1A',
  secondary: '#636366',
  accent: '#0064D2',
  onAccent: '#FFFFFF',
  info: '#0064D2',
  success: '#1B7A37',
  warning: '#9A5700',
  error: '#C9261C',
  hover: '#1A1A1A0A',
  pressed: '#1A1A1A17',
  backdrop: '#00000066',
  onAvatar: '#FFFFFF',
};
export type Colors = typeof light;

const dark: Colors = {
  page: '#1A1A22',
  card: '#242430',
  inset: '#2E2E3A',
  border: '#FFFFFF26',
  text: '#F1F5F9',
  secondary: '#A1A1AA',
  accent: '#10B981',
  onAccent: '#1A1A22',
  info: '#7CB7FF',
  success: '#34D399',
  warning: '#FBBF24',
  error: '#F87171',
  hover: '#FFFFFF0D',
  pressed: '#FFFFFF1A',
  backdrop: '#000000A6',
  onAvatar: '#FFFFFF',
};

export const palettes = { light, dark };

/** The colours that text and icons can take. */
export type Tone = 'text' | 'secondary' | 'accent' | 'onAccent' | 'info' | 'success' | 'warning' | 'error';

/** Each is dark enough for `onAvatar` initials, in both themes. */
export const avatarColors = [
  '#2563EB',
  '#7C3AED',
  '#BE185D',
  '#C2410C',
  '#047857',
  '#0E7490',
  '#4F46E5',
  '#A21CAF',
  '#4D7C0F',
  '#B45309',
] as const;

/** A six-digit colour at 12%, as the ground for text of that colour. */
export const tint = (color: string): string => `${color}1F`;

/** The tint as it looks on this ground, so that small text keeps its contrast on a shaded row. */
export function solidTint(color: string, ground: string): string {
  const channel = (hex: string, at: number): number => parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) => Math.round(channel(color, at) * 0.12 + channel(ground, at) * 0.88));
  return `rgb(${mixed.join(', ')})`;
}
