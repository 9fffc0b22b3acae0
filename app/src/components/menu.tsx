import { createRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { IconName } from './Icon';
import { openSheet } from './layers';
import { ListRow } from './ListRow';
import { Sheet, type Point, type SheetHandle } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  destructive?: boolean;
  /** Runs once the menu has gone, so it may navigate or open a picker. */
  onPress: () => unknown;
}

interface Menu {
  title?: string;
  /** `false` is skipped, so that an item can be written `can.edit && {…}`. */
  items: (MenuItem | false | null | undefined)[];
  /** Drawn above the items, such as a row of reactions. */
  header?: (close: SheetHandle['close']) => ReactNode;
  anchor?: Point;
}

/** Where a press happened. A press made with the keyboard has no place. */
export function anchorOf({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Point | undefined {
  return pageX ? { x: pageX, y: pageY } : undefined;
}

export function showMenu({ items, header, ...place }: Menu): void {
  const sheet = createRef<SheetHandle>();
  const close: SheetHandle['close'] = (after) => sheet.current?.close(after);
  openSheet((onClose) => (
    <Sheet ref={sheet} layout="rows" {...place} onClose={onClose}>
      {header?.(close)}
      <View role="menu">
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.label}
                role="menuitem"
                title={item.label}
                icon={item.icon}
                tone={item.destructive ? 'error' : undefined}
                onPress={() => close(item.onPress)}
              />
            ),
        )}
      </View>
    </Sheet>
  ));
}
