import { agentFileApi } from '@aiteam/contract/agent-files';
import { limits } from '@aiteam/contract/limits';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePagedApi } from '@/api';
import { Pressable } from '@/components/Pressable';
import { Tag } from '@/components/Tag';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { useWorkspaceId } from '@/state/workspace';
import { size, space } from '@/theme';

interface Props {
  /** An agent's message, or its comment on a task. */
  answerId: string;
  place: 'channel' | 'task';
  placeId: string;
}

/** Links to the files that an answer drew on. All the answers of a place share one request. */
export function Sources({ answerId, place, placeId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  const {
    data = [],
    hasNextPage,
    isFetching,
    isError,
    fetchNextPage,
  } = usePagedApi(agentFileApi[`${place}Sources`], {
    params: { id: placeId },
    query: { limit: limits.pageSizeMax },
  });
  // Ids sort by time, so this answer's sources may be on a page that is not loaded yet.
  const needsMore = hasNextPage && !isFetching && !isError && answerId <= (data.at(-1)?.answerId ?? '');
  useEffect(() => {
    if (needsMore) void fetchNextPage({ cancelRefetch: false });
  }, [needsMore, fetchNextPage]);

  const own = data.filter((source) => source.answerId === answerId);
  if (own.length === 0) return null;
  return (
    <View style={styles.links}>
      {own.map(({ id, fileId, fileName, page }) => (
        <Pressable
          key={id}
          role="link"
          feedback="fade"
          aria-label={t('agentFiles.source', { name: fileName })}
          onPress={() =>
            navigate('AgentFile', { workspaceId, fileId, page: page > 1 ? String(page) : undefined })
          }
          style={styles.link}
        >
          <Tag pill tone="accent" icon="document-text-outline" label={fileName} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  link: { maxWidth: '100%', minHeight: size.touch, justifyContent: 'center' },
});
