import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MODEL_AVATARS } from '@/constants/model-avatars';
import { getTintBackground, radius, sizes, tints } from '@/constants/tokens';
import type { ModelInfo } from '@/services/api/generated';

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, color, size = sizes.icon }: { name: IconName; color: string; size?: number }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}

export function ModelAvatar({ avatar = 'sparkle', size }: { avatar?: ModelInfo['avatar']; size: number }) {
  const { icon, tint } = MODEL_AVATARS[avatar];
  return (
    <View style={[styles.avatar, { width: size, height: size, backgroundColor: getTintBackground(tint) }]}>
      <Icon name={icon} color={tints[tint]} size={Math.round(size * 0.6)} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
