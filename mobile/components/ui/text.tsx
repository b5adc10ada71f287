import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { colors, textStyles, type Tone } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
}

/** Past double size, a price no longer fits on one line of a phone. */
const MAX_TEXT_SCALE = 2;

export function Text({ variant = 'body', tone = 'text', style, ...props }: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...props}
      style={[textStyles[variant], { color: colors[tone] }, style]}
    />
  );
}
