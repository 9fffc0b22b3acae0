import type { Message } from '@aiteam/contract/messages';
import { memo, type ReactElement } from 'react';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { MessageRow } from '@/screens/messages/MessageRow';
import { MessageReceipts } from '@/screens/runs/Receipts';
import { Divider } from './Divider';
import type { Row } from './rows';
import { UnsentRow } from './UnsentRow';

interface Props extends Omit<Row, 'key'> {
  highlighted: boolean;
  inThread: boolean;
  onQuote?: (message: Message) => void;
}

/** Takes a row's fields one by one, so that only a row that changed is drawn again. */
export const TimelineRow = memo(function TimelineRow({
  message,
  unsent,
  createdAt,
  grouped,
  divider,
  isFirstUnread,
  highlighted,
  inThread,
  onQuote,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {divider && <Divider label={divider === 'day' ? format.day(createdAt) : t('chat.replies')} />}
      {isFirstUnread && <Divider urgent label={t('chat.new')} />}
      {unsent && <UnsentRow unsent={unsent} createdAt={createdAt} grouped={grouped} />}
      {message && (
        <MessageRow
          message={message}
          grouped={grouped}
          highlighted={highlighted}
          inThread={inThread}
          onQuote={onQuote}
          footer={<MessageReceipts message={message} />}
        />
      )}
    </>
  );
});
