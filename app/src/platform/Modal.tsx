import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import AnimatedModal from 'react-native-modal';

export interface ModalProps {
  visible: boolean;
  label?: string;
  motion: 'slide' | 'fade';
  backdropColor: string;
  /** Android's back button, or Escape. */
  onRequestClose: () => void;
  /** After `visible` turned false and it has left the screen. */
  onHidden: () => void;
  /** Fills the window. */
  children: ReactNode;
}

/** iOS still holds a modal that has faded out. A picker opened before it lets go is dismissed in its place. */
const GONE_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

export function Modal({
  visible,
  motion,
  backdropColor,
  onRequestClose,
  onHidden,
  children,
}: ModalProps): ReactElement {
  return (
    <AnimatedModal
      isVisible={visible}
      animationIn={motion === 'slide' ? 'slideInUp' : 'fadeIn'}
      animationOut={motion === 'slide' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={220}
      animationOutTiming={160}
      backdropTransitionOutTiming={160}
      backdropColor={backdropColor}
      backdropOpacity={1}
      useNativeDriver
      statusBarTranslucent
      onBackButtonPress={onRequestClose}
      {...{ [GONE_EVENT]: onHidden }}
      style={styles.window}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </AnimatedModal>
  );
}

const styles = StyleSheet.create({ window: { margin: 0 } });
