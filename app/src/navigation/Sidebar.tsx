import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/i18n/translation';
import { ConversationList } from '@/screens/home/ConversationList';
import { UnreadRow } from '@/screens/home/UnreadRow';
import { WorkspaceSwitcher } from '@/screens/workspaces/WorkspaceSwitcher';
import { useWorkspaceId } from '@/state/workspace';
import { makeStyles, size, space } from '@/theme';
import { DestinationRow } from './DestinationRow';
import { destinations, type Destination } from './destinations';
import { switchTo } from './navigate';

const rowsOf = (list: Destination[]) =>
  list.map((destination) => <DestinationRow key={destination.name} destination={destination} />);
const topRows = rowsOf(destinations.filter(({ name }) => name !== 'Settings'));
const bottomRows = rowsOf(destinations.filter(({ name }) => name === 'Settings'));

export const Sidebar = memo(function Sidebar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const workspaceId = useWorkspaceId();
  return (
    <SafeAreaView
      role="navigation"
      aria-label={t('nav.menu')}
      edges={['top', 'bottom']}
      style={styles.sidebar}
    >
      <View style={styles.header}>
        <WorkspaceSwitcher />
        <IconButton
          icon="search"
          label={t('nav.search')}
          onPress={() => switchTo('Search', { workspaceId })}
        />
      </View>
      <View style={styles.list}>
        <ConversationList
          header={
            <View style={styles.destinations}>
              {topRows}
              <UnreadRow />
            </View>
          }
        />
      </View>
      <View style={styles.footer}>{bottomRows}</View>
    </SafeAreaView>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  sidebar: {
    width: size.sidebar,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  list: { flex: 1 },
  destinations: { paddingVertical: space.sm },
  footer: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.border },
}));
