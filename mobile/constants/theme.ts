import type { TextStyle } from 'react-native';

export const colors = {
  ground: '#070810',
  bar: '#0C0E17',
  card: '#11131D',
  raised: '#1A1D2C',
  border: '#292D40',
  text: '#F5F7FA',
  muted: '#A0A6BA',
  /** Fills what acts or is selected. */
  action: '#7C3AED',
  glow: '#A855F7',
  /** Violet for text and icons, light enough to read on a tinted card. */
  violet: '#C49BFB',
  mint: '#49E6B1',
  amber: '#F6B94A',
  coral: '#FF647C',
  cyan: '#67E8F9',
} as const;

/** The colours that text, icons and badges may take. */
export type Tone = 'text' | 'muted' | 'violet' | 'mint' | 'amber' | 'coral' | 'cyan';

/** A tone at 10% fill and 30% border. */
export function tint(tone: Tone): { backgroundColor: string; borderColor: string; borderWidth: number } {
  return { backgroundColor: `${colors[tone]}1A`, borderColor: `${colors[tone]}4D`, borderWidth: 1 };
}

export const space = { xs: 4, sm: 8, cardGap: 10, md: 12, lg: 16, page: 20, section: 24 } as const;
export const radius = { input: 12, card: 18, pill: 999 } as const;
export const TOUCH_TARGET = 44;
/** Wider windows keep a phone's column. */
export const MAX_CONTENT_WIDTH = 640;

export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
} as const;

const figures: TextStyle = { fontFamily: fonts.heavy, fontVariant: ['tabular-nums'] };

export const textStyles = {
  display: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 33, letterSpacing: -0.8 },
  title: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  caps: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  price: { ...figures, fontSize: 28, lineHeight: 32, letterSpacing: -1 },
  smallPrice: { ...figures, fontSize: 18, lineHeight: 24, letterSpacing: -0.4 },
} satisfies Record<string, TextStyle>;
