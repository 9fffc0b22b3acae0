import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';

interface Props extends Omit<PressableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone = 'text', style, ...props }: Props): ReactElement {
  return (
    <Pressable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon name={icon} size={22} tone={tone} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
