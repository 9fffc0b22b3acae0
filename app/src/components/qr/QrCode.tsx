import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius, space } from '@/theme';
import { palettes } from '@/theme/tokens';

// Many scanners read only dark on light, so it looks the same in both themes.
const { card, text } = palettes.light;

export function QrCode({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode value={value} size={184} color={text} backgroundColor={card} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: { alignSelf: 'center', padding: space.xl, borderRadius: radius.lg, backgroundColor: card },
});
