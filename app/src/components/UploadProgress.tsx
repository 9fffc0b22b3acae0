import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

interface Props {
  name: string;
  percent: number;
}

/** A bar along the bottom edge of a file's row or card. */
export function UploadProgress({ name, percent }: Props): ReactElement {
  return (
    <View style={styles.edge}>
      <ProgressBar aria-label={name} aria-valuenow={percent} progress={percent / 100} />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 4 },
});
