import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTheme, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** For a name that came from the server. */
export const isIconName = (name: string): name is IconName => Object.hasOwn(Ionicons.glyphMap, name);

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'secondary', color }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} style={{ width: size }} />
  );
}
