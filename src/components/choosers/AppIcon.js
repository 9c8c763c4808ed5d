import { Image, StyleSheet } from 'react-native';

import { IconTile } from '../base/Tile';

export const APP_ICON_SIZE = 40;

export function AppIcon({ iconUri }) {
  if (!iconUri) return <IconTile icon="android" tone="neutral" size={APP_ICON_SIZE} />;
  return <Image aria-hidden source={{ uri: iconUri }} fadeDuration={0} style={styles.icon} />;
}

const styles = StyleSheet.create({
  icon: { width: APP_ICON_SIZE, height: APP_ICON_SIZE },
});
