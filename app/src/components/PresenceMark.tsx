import type { Presence } from '@aiteam/contract/presence';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/translation';
import { radius, useTheme, type Tone } from '@/theme';

const RING = 2;
const TONES: Record<Presence, Tone> = {
  active: 'success',
  away: 'secondary',
  busy: 'warning',
  offline: 'secondary',
};

/** A dot when active, a ring when away, a square when busy and a dash when offline. */
export function PresenceMark({ presence, size = 10 }: { presence: Presence; size?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = colors[TONES[presence]];
  const shapes = {
    active: { backgroundColor: color },
    away: { borderWidth: size / 5, borderColor: color },
    busy: { backgroundColor: color, borderRadius: size / 5, transform: [{ scale: 0.85 }] },
    offline: { backgroundColor: color, height: size / 4 },
  };
  const outer = size + 2 * RING;
  return (
    <View
      role="img"
      aria-label={t(`presence.${presence}`)}
      style={[
        styles.ring,
        { width: outer, height: outer, backgroundColor: colors.card },
        presence === 'busy' && { borderRadius: outer / 4 },
      ]}
    >
      <View style={[{ width: size, height: size, borderRadius: radius.pill }, shapes[presence]]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
