import type { Message } from '@aiteam/contract/messages';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { useTranslation } from '@/i18n/translation';
import { useMenuFacts } from '@/screens/messages/useMessageMenu';
import { StreamedReplies } from '@/screens/runs/StreamedReplies';
import { loadMore, type TimelineSource } from '@/state/timelines';
import { space } from '@/theme';
import { useInSight } from './inSight';
import type { Row } from './rows';
import { Scrollback } from './Scrollback';
import type { ScrollbackHandle } from './scrollbackProps';
import { TimelineRow } from './TimelineRow';

interface Props {
  source: TimelineSource;
  rows: Row[];
  /** False while there are newer messages to page in. */
  reachesLatest: boolean;
  /** The message to open at. */
  highlightId?: string;
  onQuote?: (message: Message) => void;
  onJumpToLatest: () => void;
  onFollowingChange?: (following: boolean) => void;
}

export function MessageList({
  source,
  rows,
  reachesLatest,
  highlightId,
  onQuote,
  onJumpToLatest,
  onFollowingChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  useMenuFacts();
  const list = useRef<ScrollbackHandle>(null);
  const [startIndex] = useState(() => {
    const index = rows.findIndex(({ message }) => message && message.id === highlightId);
    return index < 0 ? undefined : index;
  });
  const [nearEnd, setNearEnd] = useState(startIndex === undefined);
  const following = nearEnd && reachesLatest;
  useEffect(() => onFollowingChange?.(following), [following, onFollowingChange]);

  useEffect(() => () => useInSight.setState({ [source.id]: undefined }), [source.id]);

  const last = rows.at(-1);
  const justSent = last?.unsent && last.key;
  useEffect(() => {
    if (justSent) list.current?.scrollToEnd();
  }, [justSent]);

  return (
    <View style={styles.fill} testID={`${source.kind}-messages`}>
      <Scrollback
        ref={list}
        placeId={source.id}
        rows={rows}
        renderRow={({ key, ...row }) => (
          <>
            <TimelineRow
              {...row}
              highlighted={highlightId !== undefined && row.message?.id === highlightId}
              inThread={source.kind === 'thread'}
              onQuote={onQuote}
            />
            {reachesLatest && key === last?.key && <StreamedReplies placeId={source.id} />}
          </>
        )}
        startIndex={startIndex}
        reachesLatest={reachesLatest}
        nearEnd={nearEnd}
        onNearEndChange={setNearEnd}
        onNearEdge={(side) => void loadMore(source, side)}
        onSightChange={(inSight) =>
          useInSight.setState({ [source.id]: inSight.flatMap(({ message }) => message ?? []) })
        }
      />
      {!following && (
        <Button
          variant="secondary"
          icon="arrow-down"
          label={t('chat.jumpToLatest')}
          onPress={onJumpToLatest}
          style={styles.jump}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  jump: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
});
