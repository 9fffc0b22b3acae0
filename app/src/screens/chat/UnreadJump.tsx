import { messageApi, type Message } from '@aiteam/contract/messages';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { request } from '@/api';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/i18n/translation';
import { openMessage } from '@/navigation/openMessage';
import { makeStyles, radius, space } from '@/theme';
import { useInSight } from './inSight';

interface Props {
  /** The oldest unread message that is loaded. */
  firstUnread: Message;
  lastReadSeq: number;
}

/** Leads up to the "New" line, until that has been in sight. */
export function UnreadJump({ firstUnread, lastReadSeq }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { channelId, seq } = firstUnread;
  const topSeq = useInSight((lists) => lists[channelId]?.[0]?.seq);
  const [isDone, setIsDone] = useState(false);
  if (!isDone && topSeq !== undefined && topSeq <= seq) setIsDone(true);
  if (isDone || topSeq === undefined) return null;

  async function jump(): Promise<void> {
    setIsDone(true);
    const page = await request(messageApi.list, {
      params: { id: channelId },
      query: { after: lastReadSeq, limit: 1 },
    }).catch(() => undefined);
    openMessage(page?.items[0] ?? firstUnread);
  }

  return (
    <View style={styles.pill}>
      <Button
        variant="plain"
        icon="arrow-up"
        label={t('chat.jumpToUnread')}
        onPress={() => void jump()}
        style={styles.jump}
      />
      <IconButton icon="close" tone="secondary" label={t('common.close')} onPress={() => setIsDone(true)} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    position: 'absolute',
    top: space.sm,
    maxWidth: '94%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  jump: { flexShrink: 1 },
}));
