import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { getTintBackground, radius, type Tint } from '@/constants/tokens';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tint: Tint;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tint, size = 36, isRound = false }: IconTileProps) {
  const shape = { width: size, height: size, borderRadius: isRound ? radius.pill : radius.control };
  return (
    <View style={[styles.tile, shape, { backgroundColor: getTintBackground(tint) }]}>
      <Icon name={icon} tint={tint} size={Math.round(size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
