import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint } from './palette';
import { RADIUS } from './theme';

export const ICON_TILE_SIZE = 40;

export function IconTile({ icon: Icon, color }: { icon: LucideIcon; color: string }): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: getTint(color) }]}>
      <Icon size={22} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
});
