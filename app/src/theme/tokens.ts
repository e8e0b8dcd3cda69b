// Every colour, size and breakpoint of the look. LOOK.md gives the reasons.

const light = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  sheet: '#FFFFFF',
  bubble: '#F7F7F8',
  text: '#374151',
  muted: '#606773',
  accent: '#0C775D',
  accentTint: 'rgba(16,163,127,0.10)',
  onAccent: '#FFFFFF',
  danger: '#C63838',
  dangerTint: 'rgba(198,56,56,0.08)',
  warning: '#B45309',
  warningTint: 'rgba(245,158,11,0.10)',
  track: '#E5E7EB',
  inputBorder: '#8E8EA0',
  divider: 'rgba(0,0,0,0.09)',
  hovered: 'rgba(0,0,0,0.04)',
  pressed: 'rgba(0,0,0,0.08)',
  note: '#FEF9C3',
  noteLabel: '#854D0E',
  send: '#000000',
  onSend: '#FFFFFF',
  scrim: 'rgba(0,0,0,0.4)',
  drawer: '#202123',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  page: '#1A1A1A',
  card: '#262626',
  sheet: '#202020',
  bubble: '#262626',
  text: '#F0F0F0',
  muted: '#A3A3B2',
  accent: '#39B395',
  accentTint: 'rgba(16,163,127,0.15)',
  onAccent: '#000000',
  danger: '#F87171',
  dangerTint: 'rgba(248,113,113,0.10)',
  warning: '#FBBF24',
  warningTint: 'rgba(251,191,36,0.12)',
  track: '#3A3A3A',
  inputBorder: '#737373',
  divider: 'rgba(255,255,255,0.10)',
  hovered: 'rgba(255,255,255,0.06)',
  pressed: 'rgba(255,255,255,0.10)',
  note: '#3A3114',
  noteLabel: '#FCD34D',
  send: '#FFFFFF',
  onSend: '#000000',
  scrim: 'rgba(0,0,0,0.6)',
  drawer: '#141414',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };

/** What a badge, banner or dot means, as its ink and the fill behind it. */
export const TONES = {
  neutral: { ink: 'muted', fill: 'hovered' },
  accent: { ink: 'accent', fill: 'accentTint' },
  warning: { ink: 'warning', fill: 'warningTint' },
  danger: { ink: 'danger', fill: 'dangerTint' },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName }>;
export type Tone = keyof typeof TONES;

/** Each keeps a contrast above 5 under white initials. */
export const AVATAR_HUES = [
  '#0C775D',
  '#5659D2',
  '#B63776',
  '#956007',
  '#2F67C2',
  '#764ED1',
  '#0D786C',
  '#BD3636',
];

export type Weight = 400 | 500 | 600 | 700;

export const TYPE = {
  display: { fontSize: 28, lineHeight: 34, weight: 700 },
  title: { fontSize: 20, lineHeight: 26, weight: 700 },
  heading: { fontSize: 17, lineHeight: 22, weight: 600 },
  body: { fontSize: 16, lineHeight: 22, weight: 400 },
  label: { fontSize: 15, lineHeight: 20, weight: 500 },
  small: { fontSize: 13, lineHeight: 18, weight: 400 },
  caption: { fontSize: 12, lineHeight: 16, weight: 400 },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: Weight }>;
export type TextVariant = keyof typeof TYPE;

export const SPACE = {
  hair: 2,
  tiny: 4,
  snug: 6,
  small: 8,
  medium: 12,
  large: 16,
  wide: 24,
  huge: 32,
} as const;
export const RADIUS = { small: 8, medium: 12, large: 16, bubble: 20, pill: 999 } as const;
export const TARGET = 44;
export const WIDTH = {
  permanentDrawer: 768,
  split: 1100,
  customer: 1280,
  content: 760,
  dialog: 480,
  drawer: 264,
} as const;
export const SPRING = { damping: 25, stiffness: 300, mass: 0.8, overshootClamping: true } as const;
/** The opacity of a placeholder for what is loading. */
export const PULSE = { from: 0.8, to: 0.4, ms: 1200 };
export const FLOATING_SHADOW = '0 4px 16px rgba(0,0,0,0.18)';
