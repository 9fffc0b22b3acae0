import { matchesQuery } from '@aiteam/contract/text';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { NoMatches } from '@/components/EmptyState';
import { MemberAvatar } from '@/components/MemberAvatar';
import { NavRow } from '@/components/NavRow';
import { QueryView } from '@/components/QueryView';
import { SearchField } from '@/components/SearchField';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { useTranslation } from '@/i18n/translation';
import { shortcutKey } from '@/platform/textField';
import { openChannel, openDm } from '@/screens/channels/actions';
import { ChannelMark, peerIdOf } from '@/screens/channels/ChannelMark';
import { useChannels } from '@/screens/channels/useChannels';
import { useMembers } from '@/state/members';
import { useMe } from '@/state/session';
import { useChannelUnread } from '@/state/unread';
import { useWorkspaceId } from '@/state/workspace';
import { space } from '@/theme';

/** Few enough to fit without scrolling, so that the arrow keys never lead out of sight. */
const MOST_SHOWN = 8;
const ARROW_STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

interface Place {
  id: string;
  name: string;
  mark: (selected: boolean) => ReactElement;
  unreadCount: number;
  open: () => unknown;
}

/** The conversations, unread ones first, and then the members with whom there is no DM yet. */
function usePlaces(): Place[] {
  const workspaceId = useWorkspaceId();
  const me = useMe();
  const { data: channels = [] } = useChannels();
  const { data: members = [] } = useMembers();
  const unread = useChannelUnread();
  const peerIds = new Set(channels.map((channel) => peerIdOf(channel, me.id)));
  const conversations = channels
    .filter(({ archived }) => !archived)
    .map((channel): Place => ({
      id: channel.id,
      name: channel.name,
      mark: (selected) => <ChannelMark channel={channel} tone={selected ? 'onAccent' : 'secondary'} />,
      unreadCount: channel.muted ? 0 : (unread.get(channel.id)?.unreadCount ?? 0),
      open: () => openChannel(channel),
    }));
  const strangers = members
    .filter(({ memberId }) => !peerIds.has(memberId))
    .map(({ memberId, displayName }): Place => ({
      id: memberId,
      name: displayName,
      mark: () => <MemberAvatar memberId={memberId} size={20} />,
      unreadCount: 0,
      open: () => openDm(workspaceId, memberId),
    }));
  return [...conversations.sort((a, b) => b.unreadCount - a.unreadCount), ...strangers];
}

export function QuickSwitcher({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  const [query, setQuery] = useState('');
  const [cursor, setCursor] = useState(0);
  const channels = useChannels();
  const places = usePlaces()
    .filter(({ name }) => matchesQuery(name, query))
    .slice(0, MOST_SHOWN);
  const go = (place: Place | undefined) => place && sheet.current?.close(place.open);

  function moveCursor(event: TextInputKeyPressEvent): void {
    const step = ARROW_STEPS[shortcutKey(event) ?? ''];
    if (!step || places.length === 0) return;
    event.preventDefault();
    setCursor((cursor + step + places.length) % places.length);
  }

  return (
    <Sheet ref={sheet} title={t('home.jumpTo')} layout="list" onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          autoFocus
          label={t('home.jumpField')}
          submitBehavior="submit"
          onChangeText={(text) => {
            setQuery(text);
            setCursor(0);
          }}
          onKeyPress={moveCursor}
          onSubmitEditing={() => go(places[cursor])}
        />
      </View>
      <QueryView query={channels}>
        {() =>
          places.length === 0 ? (
            <NoMatches />
          ) : (
            places.map((place, index) => (
              <NavRow
                key={place.id}
                label={place.name}
                leading={place.mark(index === cursor)}
                selected={index === cursor}
                bold={place.unreadCount > 0}
                badge={place.unreadCount}
                onPress={() => go(place)}
              />
            ))
          )
        }
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
