import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Modal as PageModal, StyleSheet, View } from 'react-native';
import type { ModalProps } from './Modal';
import { isComposingKey } from './textField.web';

/** Whether the last key went to an input method. The Escape that cancels a Pinyin or kana word must close nothing. */
function useKeyWasComposing(): () => boolean {
  const wasComposing = useRef(false);
  useEffect(() => {
    const note = (event: KeyboardEvent) => (wasComposing.current = isComposingKey(event));
    document.addEventListener('keydown', note, true);
    return () => document.removeEventListener('keydown', note, true);
  }, []);
  return () => wasComposing.current;
}

/** react-native-web looks for the opener too late when a field inside takes the focus at once. */
function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement && document.activeElement === document.body)
        opener.focus({ preventScroll: true });
    },
    [opener],
  );
}

// react-native-modal calls Android's BackHandler, which logs an error in a browser.
export function Modal({
  visible,
  label,
  motion,
  backdropColor,
  onRequestClose,
  onHidden,
  children,
}: ModalProps): ReactElement {
  useFocusReturn();
  const keyWasComposing = useKeyWasComposing();
  const reportHidden = useEffectEvent(onHidden);
  useEffect(() => {
    if (!visible) reportHidden();
  }, [visible]);

  return (
    <PageModal
      transparent
      visible={visible}
      aria-label={label}
      onRequestClose={() => keyWasComposing() || onRequestClose()}
    >
      <View style={[styles.window, styles.fade, { backgroundColor: backdropColor }]}>
        <View style={[styles.window, motion === 'slide' && styles.slide]}>{children}</View>
      </View>
    </PageModal>
  );
}

const entering = (from: object, to: object): object => ({
  animationKeyframes: [{ from, to }],
  animationDuration: '160ms',
  animationTimingFunction: 'ease-out',
});

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  fade: entering({ opacity: 0 }, { opacity: 1 }),
  slide: entering({ transform: 'translateY(64px)' }, { transform: 'translateY(0)' }),
});
