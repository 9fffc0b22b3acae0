import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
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
  const { text, tones } = useTheme();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[text[variant], tones[tone], weight && styles[weight], center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({
  regular: { fontWeight: weights.regular },
  semibold: { fontWeight: weights.semibold },
  bold: { fontWeight: weights.bold },
  center: { textAlign: 'center' },
});
