import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useSettled } from '@/components/useSettled';
import type { RouteParams } from '@/navigation/types';
import { useChannelLabel } from '@/screens/messages/useChannelLabel';
import { space } from '@/theme';
import { SearchResults } from './SearchResults';

export default function SearchScreen({ workspaceId, channelId }: RouteParams['Search']): ReactElement {
  const { t } = useTranslation();
  const channel = useChannelLabel(channelId);
  const [everywhere, setEverywhere] = useState(false);
  const [typed, setTyped] = useState('');
  const text = useSettled(typed);

  return (
    <Screen width="column" title={t('nav.search')}>
      <View style={styles.field}>
        <SearchField autoFocus label={t('search.field')} onChangeText={setTyped} />
      </View>
      {channel ? (
        <ChipRow>
          <Chip label={channel} selected={!everywhere} onPress={() => setEverywhere(false)} />
          <Chip label={t('search.everywhere')} selected={everywhere} onPress={() => setEverywhere(true)} />
        </ChipRow>
      ) : null}
      <SearchResults workspaceId={workspaceId} channelId={everywhere ? undefined : channelId} text={text} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});
