import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { DestinationRow } from './DestinationRow';
import { destinations } from './destinations';

/** The destinations that have no tab, as rows for a phone's Home. */
export function Shortcuts(): ReactElement {
  return (
    <View style={styles.rows}>
      {destinations.map(
        (destination) =>
          !destination.tab && <DestinationRow key={destination.name} destination={destination} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { paddingTop: space.sm } });
