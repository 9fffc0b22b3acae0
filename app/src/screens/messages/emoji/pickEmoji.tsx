import { createRef } from 'react';
import { openSheet } from '@/components/layers';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { i18n } from '@/i18n';
import { EmojiPicker } from './EmojiPicker';

export function pickEmoji(onPick: (emoji: string) => void): void {
  const sheet = createRef<SheetHandle>();
  openSheet((close) => (
    <Sheet ref={sheet} layout="list" title={i18n.t('messages.addReaction')} onClose={close}>
      <EmojiPicker onPick={(emoji) => sheet.current?.close(() => onPick(emoji))} />
    </Sheet>
  ));
}
