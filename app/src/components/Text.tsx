import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, weights, type TextVariant, type Tone } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: keyof typeof weights;
  center?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  center,
  style,
  ...props
}: TextProps): ReactElement {
  const { text, colors } = useTheme();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        text[variant],
        { color: colors[tone] },
        weight && { fontWeight: weights[weight] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
