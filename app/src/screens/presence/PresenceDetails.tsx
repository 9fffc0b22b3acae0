import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { usePresenceWords } from '@/components/usePresenceWords';

/** A member's presence in full, for their card or profile. */
export function PresenceDetails({ memberId }: { memberId: string }): ReactElement | null {
  const words = usePresenceWords(memberId);
  if (!words) return null;
  return (
    <View aria-live="polite" style={styles.lines}>
      <Text weight="semibold">{words.state}</Text>
      {words.reason ? (
        <Text variant="small" tone={words.isObstructed ? 'warning' : 'secondary'}>
          {words.reason}
        </Text>
      ) : null}
      {words.status ? <Text>{words.status}</Text> : null}
      {words.statusUntil ? (
        <Text variant="small" tone="secondary">
          {words.statusUntil}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: 2 } });
