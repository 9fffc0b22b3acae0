import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { channelOption, pickOption } from '@/components/pickers';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useSettled } from '@/components/useSettled';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { useChannels } from '@/screens/channels/useChannels';
import { useChannelLabel } from '@/screens/messages/useChannelLabel';
import { space } from '@/theme';
import { SearchResults } from './SearchResults';

export default function SearchScreen({ workspaceId, channelId }: RouteParams['Search']): ReactElement {
  const { t } = useTranslation();
  const { data: channels = [] } = useChannels();
  // Null is the whole workspace.
  const [pickedId, setPickedId] = useState<string | null>();
  const scopeId = pickedId === null ? undefined : (pickedId ?? channelId);
  const scopeLabel = useChannelLabel(scopeId);
  const [typed, setTyped] = useState('');
  const text = useSettled(typed);

  async function pickScope(): Promise<void> {
    const options = channels.map(channelOption);
    const picked = await pickOption({ title: t('tasks.channel'), options, selected: scopeId });
    if (picked) setPickedId(picked);
  }

  return (
    <Screen width="column" title={t('nav.search')}>
      <View style={styles.field}>
        <SearchField autoFocus label={t('search.field')} onChangeText={setTyped} />
      </View>
      <ChipRow>
        <Chip label={t('search.everywhere')} selected={!scopeId} onPress={() => setPickedId(null)} />
        <Chip
          dropdown
          label={scopeLabel ?? t('tasks.channel')}
          selected={!!scopeId}
          onPress={() => void pickScope()}
        />
      </ChipRow>
      <SearchResults workspaceId={workspaceId} channelId={scopeId} text={text} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});
