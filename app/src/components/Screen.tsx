import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from '@/platform/keyboard';
import { size, space, useTheme } from '@/theme';
import { Header, type HeaderProps } from './Header';
import { useScreenBar } from './screenBar';
import { useScreenFrame } from './screenFrame';

interface Props extends HeaderProps {
  /** Scrolls its children as a padded column of cards. Leave it off for a list, which scrolls itself. */
  scroll?: boolean;
  /** `page` is the ground for cards, and `card` for rows and messages. */
  ground?: 'page' | 'card';
  /** The widest that the content gets. */
  width?: 'column' | 'content';
  children?: ReactNode;
}

/** Enough for the hint or the button that follows a field. */
const ROOM_UNDER_CARET = 2 * size.touch;

/** A header, and content that stays clear of the keyboard and the home bar. */
export function Screen({
  scroll = false,
  ground = scroll ? 'page' : 'card',
  width = scroll ? 'column' : 'content',
  children,
  ...header
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { aboveTabs, onClose: closePanel } = useScreenFrame();
  const { bar } = useScreenBar();
  const bottom = aboveTabs ? 0 : insets.bottom;
  const capped = [styles.centred, { maxWidth: size[width] }];
  return (
    // The keyboard covers the home bar, so the room kept for that is given back while it is open.
    <KeyboardAvoidingView
      enabled={!scroll}
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colors[ground] }]}
    >
      <Header {...header} />
      {!closePanel && bar}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={ROOM_UNDER_CARET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[capped, styles.cards, { paddingBottom: bottom + space.xl }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, capped, { paddingBottom: bottom }]}>{children}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { width: '100%', alignSelf: 'center' },
  cards: { flexGrow: 1, padding: space.lg, gap: space.xl },
});
