import { createContext, type KeyboardEvent, type ReactElement, type Ref } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from '@/theme';

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
  /** `shade` darkens a surface that has no colour of its own; `fade` suits one that has. */
  feedback?: 'shade' | 'fade';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** True for what is drawn inside a `Pressable`. Buttons cannot nest. */
export const InsidePressable = createContext(false);

/** react-native-web presses only buttons on Space, which is also the key for switches, checkboxes and radios. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

/** Shows hover and press. Keyboard focus keeps the browser's own ring. */
export function Pressable({ feedback = 'shade', style, ...props }: PressableProps): ReactElement {
  const styles = useStyles();
  const shades = feedback === 'shade';
  return (
    <InsidePressable value>
      <NativePressable
        role="button"
        {...(props['aria-checked'] !== undefined && { onKeyDown: pressOnSpace })}
        {...props}
        style={({ hovered, pressed }) => [
          style,
          hovered && (shades ? styles.hoverShade : styles.hoverFade),
          pressed && (shades ? styles.pressShade : styles.pressFade),
          props.disabled && styles.disabled,
        ]}
      />
    </InsidePressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hoverShade: { backgroundColor: colors.hover },
  pressShade: { backgroundColor: colors.pressed },
  hoverFade: { opacity: 0.92 },
  pressFade: { opacity: 0.72 },
  disabled: { opacity: 0.45 },
}));
