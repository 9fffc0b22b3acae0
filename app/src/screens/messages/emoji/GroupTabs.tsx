import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, space } from '@/theme';
import type { Group } from './catalog';

const ICONS: Record<Group, IconName> = {
  smileys: 'happy-outline',
  people: 'hand-left-outline',
  nature: 'leaf-outline',
  food: 'restaurant-outline',
  travel: 'airplane-outline',
  activities: 'football-outline',
  objects: 'bulb-outline',
  symbols: 'shapes-outline',
  flags: 'flag-outline',
};

export function GroupTabs({
  selected,
  onPick,
}: {
  selected?: Group;
  onPick: (group: Group) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {(Object.keys(ICONS) as Group[]).map((group) => (
        <IconButton
          key={group}
          role="tab"
          aria-selected={group === selected}
          icon={ICONS[group]}
          label={t(`emoji.groups.${group}`)}
          tone={group === selected ? 'accent' : 'secondary'}
          style={[styles.tab, group === selected && styles.selected]}
          onPress={() => onPick(group)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tabs: { flexDirection: 'row', marginHorizontal: space.md, marginBottom: space.xs },
  tab: { flex: 1, borderRadius: 0, borderBottomWidth: 2, borderColor: colors.border },
  selected: { borderColor: colors.accent },
}));
