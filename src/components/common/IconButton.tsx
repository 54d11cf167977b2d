import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, sizes, type Palette } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/use-theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CIRCLE_SIZE = 40;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** Names the long press for screen readers. */
  longPressLabel?: string;
  color?: keyof Palette;
  background?: keyof Palette;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, onLongPress, longPressLabel, color, background, size, isDisabled } = props;
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: longPressLabel }]}
      onAccessibilityAction={onLongPress}
      style={styles.target}
    >
      <View style={[styles.circle, background && { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={color} size={size} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
