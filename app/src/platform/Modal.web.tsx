import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Modal as PageModal, StyleSheet, View } from 'react-native';
import type { ModalProps } from './Modal';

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
  const reportHidden = useEffectEvent(onHidden);
  useEffect(() => {
    if (!visible) reportHidden();
  }, [visible]);

  return (
    <PageModal transparent visible={visible} aria-label={label} onRequestClose={onRequestClose}>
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
