import { useRef, useState, type MouseEvent, type ReactElement } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { anchorOf } from '@/components/menu';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, radius, space } from '@/theme';
import type { MenuTargetProps } from './MenuTarget';

/** Opens a message's menu on a long touch, a right click, or a button that hover and focus reveal. */
export function MenuTarget({ onMenu, shortcuts, children }: MenuTargetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  const [focused, setFocused] = useState(false);
  // A mouse button that is held down is selecting text, and a held finger also raises `contextmenu`.
  const byTouch = useRef(false);
  const held = useRef(false);

  function onLongPress(): void {
    held.current = byTouch.current;
    if (byTouch.current) onMenu();
  }

  /** Lifting the finger would otherwise click the menu item that has appeared under it. */
  function onTouchEnd(event: GestureResponderEvent): void {
    if (held.current) event.preventDefault();
  }

  function onContextMenu(event: MouseEvent<HTMLElement>): void {
    const onLink = (event.target as HTMLElement).closest('a') !== null;
    if (!byTouch.current && (onLink || window.getSelection()?.toString())) return;
    event.preventDefault();
    if (!byTouch.current) onMenu({ x: event.clientX, y: event.clientY });
  }

  return (
    <View
      {...{ onContextMenu }}
      style={hovered && styles.hovered}
      onPointerDown={({ nativeEvent }) => {
        byTouch.current = nativeEvent.pointerType !== 'mouse';
        held.current = false;
      }}
      onPointerEnter={({ nativeEvent }) => setHovered(nativeEvent.pointerType === 'mouse')}
      onTouchEnd={onTouchEnd}
      onPointerLeave={() => setHovered(false)}
    >
      <Pressable tabIndex={-1} style={styles.content} onLongPress={onLongPress}>
        {children}
      </Pressable>
      <View style={[styles.tools, !hovered && !focused && styles.concealed]}>
        {hovered && shortcuts}
        <IconButton
          icon="ellipsis-horizontal"
          tone="secondary"
          label={t('messages.actions')}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onPress={(event) => onMenu(anchorOf(event))}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hovered: { backgroundColor: colors.hover },
  content: { cursor: 'auto', outlineWidth: 0 },
  tools: {
    position: 'absolute',
    top: -space.lg,
    flexDirection: 'row',
    right: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  concealed: { opacity: 0, pointerEvents: 'none' },
}));
