import { agentFileApi } from '@aiteam/contract/agent-files';
import { agentApi } from '@aiteam/contract/agents';
import { limits } from '@aiteam/contract/limits';
import { SearchText } from '@aiteam/contract/search';
import { cutText } from '@aiteam/contract/text';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useApi, usePagedApi } from '@/api';
import { Button } from '@/components/Button';
import { NoMatches } from '@/components/EmptyState';
import { List, PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useSettled } from '@/components/useSettled';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { FileDropZone } from '@/screens/attachments/FileDropZone';
import { space } from '@/theme';
import { FileRow } from './FileRow';
import { showAddMenu } from './menus';
import { NoFiles } from './NoFiles';
import { queueUploads } from './uploadQueue';
import { UploadRows } from './UploadRows';

function Matches({ agentId, q }: { agentId: string; q: string }): ReactElement {
  const matches = useApi(agentFileApi.search, { params: { id: agentId }, query: { q }, keepPrevious: true });
  return (
    <QueryView query={matches} empty={<NoMatches />}>
      {({ items }) => (
        <List
          data={items}
          keyExtractor={({ file }) => file.id}
          renderItem={({ item }) => <FileRow file={item.file} match={item} />}
        />
      )}
    </QueryView>
  );
}

export default function AgentFilesScreen({ agentId }: RouteParams['AgentFiles']): ReactElement {
  const { t } = useTranslation();
  const params = { id: agentId };
  const agent = useApi(agentApi.get, { params }).data;
  const files = usePagedApi(agentFileApi.list, { params });
  const [typed, setTyped] = useState('');
  const q = SearchText.safeParse(cutText(useSettled(typed), limits.searchQuery)).data;
  const managed = agent?.can.manage ? agent : undefined;
  return (
    <Screen
      width="column"
      title={t('agentFiles.title')}
      subtitle={agent?.name}
      actions={
        managed && (
          <Button
            variant="plain"
            label={t('agentFiles.add')}
            onPress={(event) => showAddMenu(event, managed)}
          />
        )
      }
    >
      <FileDropZone onFiles={managed && ((dropped) => queueUploads({ agentId }, dropped))}>
        <View style={styles.field}>
          <SearchField label={t('agentFiles.search')} onChangeText={setTyped} />
        </View>
        <ScrollView style={styles.uploads}>
          <UploadRows agentId={agentId} />
        </ScrollView>
        {q ? (
          <Matches agentId={agentId} q={q} />
        ) : (
          <PagedList
            query={files}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <FileRow file={item} />}
            empty={<NoFiles agent={agent} />}
          />
        )}
      </FileDropZone>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.lg, paddingVertical: space.md },
  uploads: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
});
