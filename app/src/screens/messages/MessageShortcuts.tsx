import type { Message } from '@aiteam/contract/messages';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/i18n/translation';
import { openThread } from '@/navigation/openMessage';
import { pickEmoji } from './emoji/pickEmoji';
import { isArchived } from './useMessageMenu';

interface Props {
  message: Message;
  inThread?: boolean;
  onReact: (emoji: string) => void;
}

/** The two commonest items of a message's menu, one click away. */
export function MessageShortcuts({ message, inThread, onReact }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (isArchived(message)) return null;
  return (
    <>
      <IconButton
        icon="happy-outline"
        tone="secondary"
        label={t('messages.addReaction')}
        onPress={() => pickEmoji(onReact)}
      />
      {!inThread && (
        <IconButton
          icon="chatbubbles-outline"
          tone="secondary"
          label={t('messages.reply')}
          onPress={() => openThread(message)}
        />
      )}
    </>
  );
}
