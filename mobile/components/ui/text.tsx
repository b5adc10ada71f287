import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { colors, textStyles, type Tone } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'text', style, ...props }: Props): ReactElement {
  return <NativeText {...props} style={[textStyles[variant], { color: colors[tone] }, style]} />;
}
