import { skillLibraryApi, type LibrarySkill } from '@aiteam/contract/skill-library';
import { matchesQuery } from '@aiteam/contract/text';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApi } from '@/api';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState, NoMatches } from '@/components/EmptyState';
import { List } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { useMember } from '@/state/members';
import { space } from '@/theme';
import { useImport } from './importing/useImport';
import { LibraryRow } from './LibraryRow';
import { useLocale } from './useSkill';

const filters = {
  custom: ({ ownerId }: LibrarySkill) => ownerId !== null,
  builtIn: ({ ownerId }: LibrarySkill) => ownerId === null,
  inUse: ({ usedBy }: LibrarySkill) => usedBy.length > 0,
};
type Filter = keyof typeof filters;

export default function LibraryScreen({ workspaceId, agentId }: RouteParams['Skills']): ReactElement {
  const { t } = useTranslation();
  const library = useApi(skillLibraryApi.list, {
    params: { id: workspaceId },
    query: { locale: useLocale() },
    keepPrevious: true,
  });
  const { compareNames } = useFormat();
  const agent = useMember(agentId);
  const { startImport, reading } = useImport(workspaceId, agentId);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>();

  const matches = (skill: LibrarySkill): boolean =>
    (!filter || filters[filter](skill)) &&
    matchesQuery(`${skill.name} ${skill.title} ${skill.description}`, search);
  const ownFirst = (a: LibrarySkill, b: LibrarySkill): number =>
    Number(!a.ownerId) - Number(!b.ownerId) || compareNames(a.title, b.title);
  const empty =
    filter === 'custom' && !search ? (
      <EmptyState
        compact
        icon="extension-puzzle-outline"
        title={t('skills.noCustom')}
        message={t('skills.noCustomHint')}
      />
    ) : (
      <NoMatches />
    );

  return (
    <Screen
      title={t('skills.library')}
      subtitle={agent && t('skills.forAgent', { name: agent.displayName })}
      width="column"
    >
      <View style={styles.top}>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('skills.write')}
            onPress={() => navigate('SkillEditor', { workspaceId, agentId })}
            style={styles.button}
          />
          <Button
            variant="secondary"
            icon="cloud-upload-outline"
            label={t('skills.import')}
            busy={reading}
            onPress={startImport}
            style={styles.button}
          />
        </View>
        <SearchField label={t('skills.search')} onChangeText={setSearch} />
      </View>
      <ChipRow onClear={filter && (() => setFilter(undefined))}>
        {(Object.keys(filters) as Filter[]).map((option) => (
          <Chip
            key={option}
            label={t(`skills.filters.${option}`)}
            selected={option === filter}
            onPress={() => setFilter(option === filter ? undefined : option)}
          />
        ))}
      </ChipRow>
      <QueryView query={library}>
        {({ items }) => (
          <List
            data={items.filter(matches).sort(ownFirst)}
            keyExtractor={({ name }) => name}
            renderItem={({ item }) => (
              <LibraryRow
                skill={item}
                agentId={agentId}
                onPress={() => navigate('Skill', { workspaceId, agentId, name: item.name })}
              />
            )}
            ListEmptyComponent={empty}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { padding: space.lg, paddingBottom: space.xs, gap: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
