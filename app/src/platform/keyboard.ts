import { useRef, type Ref, type RefObject } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '@/theme';

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

/** An iPhone's keyboard has no key that closes it, and in a list every tap is taken by a row. */
export const keyboardDismissMode: ScrollViewProps['keyboardDismissMode'] = 'on-drag';

/** Props for a scroll view that the keyboard makes shorter. iOS would leave the focused field cut off. */
export function useFocusInView(): ScrollViewProps & { ref?: Ref<ScrollView> } {
  const ref = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  return {
    ref,
    innerViewRef: content as RefObject<View>,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      if (!content.current) return;
      // A field that is elsewhere cannot be measured against this content, and is left alone.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) => {
        const y = Math.min(top, top + height + space.lg - layout.height);
        if (y > offset.current) ref.current?.scrollTo({ y, animated: false });
      });
    },
  };
}
