import type { ReactElement, ReactNode } from 'react';
import { Pressable } from '@/components/Pressable';
import type { Point } from '@/components/Sheet';
import { useTranslation } from '@/i18n/translation';

export interface MenuTargetProps {
  onMenu: (anchor?: Point) => void;
  /** Buttons that a mouse finds beside the menu's own. */
  shortcuts?: ReactNode;
  children: ReactNode;
}

/** Opens a message's menu on a long press. */
export function MenuTarget({ onMenu, children }: MenuTargetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable role="none" accessible={false} onLongPress={() => onMenu()}>
      {children}
      {/* A screen reader steps through the links and buttons of a message, so the menu needs a stop of its own. */}
      <Pressable aria-label={t('messages.actions')} style={READER_ONLY} onPress={() => onMenu()} />
    </Pressable>
  );
}

const READER_ONLY = { position: 'absolute', right: 0, bottom: 0, width: 1, height: 1 } as const;
