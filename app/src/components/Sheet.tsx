import {
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n/translation';
import { KeyboardAvoidingView, useFocusInView } from '@/platform/keyboard';
import { Modal } from '@/platform/Modal';
import { makeStyles, radius, size, space, useLayout, useTheme } from '@/theme';
import { IconButton } from './IconButton';
import { LayerHost } from './LayerHost';
import { addLayer } from './layers';
import { Text } from './Text';

export interface SheetHandle {
  /** Slides it away, and then runs `after`. */
  close: (after?: () => void) => void;
}

export interface Point {
  x: number;
  y: number;
}

export interface SheetProps {
  title?: string;
  /** Called once it has gone, for its owner to unmount it. */
  onClose: () => void;
  /** Asked before the user dismisses it. */
  canDismiss?: () => boolean | Promise<boolean>;
  /** `form` is padded and scrolls, `rows` scrolls, and `list` gives a list a fixed height to scroll in. */
  layout?: 'form' | 'rows' | 'list';
  /** A narrow box in the middle of the screen, on phones too. */
  dialog?: boolean;
  /** On a wide screen, opens it as a popover at this point. */
  anchor?: Point;
  /** Buttons, which stay in view above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
  ref?: Ref<SheetHandle>;
}

const POPOVER_WIDTH = 300;

/** Opens towards the roomier side of the point. */
function popoverAt({ x, y }: Point, window: { width: number; height: number }): ViewStyle {
  const below = window.height - y;
  return {
    position: 'absolute',
    width: POPOVER_WIDTH,
    left: Math.max(space.sm, Math.min(x, window.width - POPOVER_WIDTH - space.sm)),
    maxHeight: Math.max(y, below) - space.sm,
    ...(below >= y ? { top: y } : { bottom: below }),
  };
}

/** Open for as long as it is mounted. It slides up on a phone, and is a dialog on a wide screen. */
export function Sheet({
  title,
  onClose,
  canDismiss,
  layout = 'form',
  dialog,
  anchor,
  footer,
  children,
  ref,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const phone = useLayout() === 'phone';
  const focusInView = useFocusInView();
  const layer = useId();
  const [visible, setVisible] = useState(true);
  const afterClose = useRef<() => void>(undefined);
  const docked = phone && !dialog;
  const popover = !phone && anchor ? popoverAt(anchor, window) : undefined;

  useEffect(() => addLayer(layer), [layer]);
  useImperativeHandle(ref, () => ({
    close(after) {
      afterClose.current ??= after;
      setVisible(false);
    },
  }));

  async function dismiss(): Promise<void> {
    if (!canDismiss || (await canDismiss())) setVisible(false);
  }

  function onHidden(): void {
    afterClose.current?.();
    onClose();
  }

  return (
    <Modal
      visible={visible}
      label={title ?? t('common.more')}
      motion={docked ? 'slide' : 'fade'}
      backdropColor={popover ? 'transparent' : colors.backdrop}
      onRequestClose={() => void dismiss()}
      onHidden={onHidden}
    >
      <View
        aria-hidden
        testID="sheet-backdrop"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => void dismiss()}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={docked ? -insets.bottom : 0}
        style={styles.window}
      >
        <View
          style={[
            styles.window,
            docked ? [styles.dock, { paddingTop: insets.top + space.xl }] : styles.centre,
          ]}
        >
          <View
            onAccessibilityEscape={() => void dismiss()}
            style={[
              styles.sheet,
              docked ? [styles.docked, { paddingBottom: insets.bottom }] : styles.floating,
              dialog && styles.dialog,
              popover,
            ]}
          >
            {title ? (
              <View style={styles.header}>
                <Text
                  role="heading"
                  aria-level={2}
                  variant="subheading"
                  numberOfLines={3}
                  style={styles.title}
                >
                  {title}
                </Text>
                {!dialog && (
                  <IconButton
                    icon="close"
                    tone="secondary"
                    label={t('common.close')}
                    onPress={() => void dismiss()}
                  />
                )}
              </View>
            ) : null}
            {layout === 'list' ? (
              <View style={styles.list}>{children}</View>
            ) : (
              <ScrollView
                {...focusInView}
                keyboardShouldPersistTaps="handled"
                style={styles.scroller}
                contentContainerStyle={styles[layout]}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View style={[styles.footer, docked && styles.stackedFooter]}>{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
      <LayerHost layer={layer} leaving={!visible} />
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  window: { flex: 1, pointerEvents: 'box-none' },
  dock: { justifyContent: 'flex-end' },
  centre: { alignItems: 'center', justifyContent: 'center', padding: space.xl },
  sheet: { width: '100%', flexShrink: 1, overflow: 'hidden', backgroundColor: colors.card },
  docked: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  floating: {
    maxWidth: size.sheet,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 12px 32px -16px ${colors.backdrop}`,
  },
  dialog: { maxWidth: size.dialog },
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.xs,
  },
  title: { flex: 1, paddingVertical: space.sm, paddingRight: space.md },
  scroller: { flexGrow: 0 },
  form: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.lg },
  rows: { paddingVertical: space.sm },
  list: { height: 480, flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.sm,
  },
  stackedFooter: { flexDirection: 'column-reverse', flexWrap: 'nowrap' },
}));
