import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '@/api/server';
import { avatarColors, useTheme } from '@/theme';
import { Icon, isIconName } from './Icon';
import { initials } from './initials';
import { Text } from './Text';

interface Props {
  name: string;
  size?: number;
  imageUrl?: string | null;
  /** An Ionicons name, drawn in place of the initials. */
  icon?: string | null;
  /** Workspaces are rounded squares. */
  square?: boolean;
}

function colorOf(name: string): string {
  const hash = [...name].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973, 0);
  return avatarColors[hash % avatarColors.length] ?? avatarColors[0];
}

export function Avatar({ name, size = 32, imageUrl, icon, square }: Props): ReactElement {
  const color = useTheme().colors.onAvatar;
  const shape = { width: size, height: size, borderRadius: size / (square ? 4 : 2) };
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: colorOf(name) }]}>
      {icon && isIconName(icon) ? (
        <Icon name={icon} size={Math.round(size * 0.55)} color={color} />
      ) : (
        <Text
          weight="semibold"
          allowFontScaling={false}
          selectable={false}
          style={{ color, fontSize: size * 0.4, lineHeight: size * 0.6 }}
        >
          {initials(name)}
        </Text>
      )}
      {imageUrl ? (
        <Image
          source={serverUrl(imageUrl)}
          recyclingKey={imageUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
