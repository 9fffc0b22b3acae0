import type { Language } from '@aiteam/contract/languages';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '@/api';
import { NoMatches } from '@/components/EmptyState';
import { List } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { SearchField } from '@/components/SearchField';
import { useTranslation } from '@/i18n/translation';
import { size, space, useLayout } from '@/theme';
import { GROUPS, loadEmoji, searchEmoji, type Emoji, type Group } from './catalog';
import { EmojiButton } from './EmojiButton';
import { GroupTabs } from './GroupTabs';

const FEWEST_COLUMNS = 6;

/** A group of emoji, the matches of a search, or the skin tones of one that was pressed long. */
export function EmojiPicker({ onPick }: { onPick: (emoji: string) => void }): ReactElement {
  const { t, language } = useTranslation();
  const isWide = useLayout() !== 'phone';
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<Group>('smileys');
  const [tones, setTones] = useState<Emoji[]>();
  const [width, setWidth] = useState(0);
  const catalog = useQuery<Emoji[], ApiError>({
    queryKey: ['emoji', language],
    queryFn: () => loadEmoji(language as Language).catch(() => Promise.reject(new ApiError('offline'))),
    staleTime: 'static',
    structuralSharing: false,
    meta: { persist: false },
  });
  const all = catalog.data ?? [];
  const shown =
    tones ?? (query ? searchEmoji(all, query) : all.filter((emoji) => emoji.group === GROUPS[group]));
  const columns = Math.max(FEWEST_COLUMNS, Math.floor(width / size.touch));

  const renderEmoji = ({ item }: { item: Emoji }): ReactElement => (
    <EmojiButton
      emoji={item.unicode}
      aria-label={item.label}
      onPress={() => onPick(item.unicode)}
      onLongPress={item.skins && (() => setTones([{ ...item, skins: undefined }, ...(item.skins ?? [])]))}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          autoFocus={isWide}
          label={t('emoji.search')}
          onChangeText={(text) => {
            setQuery(text.trim());
            setTones(undefined);
          }}
          onSubmitEditing={() => isWide && query && shown[0] && onPick(shown[0].unicode)}
        />
      </View>
      {!query && (
        <GroupTabs
          selected={tones ? undefined : group}
          onPick={(picked) => {
            setGroup(picked);
            setTones(undefined);
          }}
        />
      )}
      <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <QueryView query={{ ...catalog, data: catalog.data && shown }} empty={<NoMatches />}>
          {() => (
            <List
              key={[columns, group, query, Boolean(tones)].join()}
              data={shown}
              numColumns={columns}
              renderItem={renderEmoji}
            />
          )}
        </QueryView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  grid: { flex: 1, marginHorizontal: space.md },
});
