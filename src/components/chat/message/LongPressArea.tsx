import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { playHaptic } from '@/services/haptics';

interface LongPressAreaProps {
  onLongPress?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A bubble that opens its menu on a long press. Screen readers reach its content, and the menu by its own button. */
export function LongPressArea({ onLongPress, style, children }: LongPressAreaProps) {
  function handleLongPress() {
    playHaptic('impact');
    onLongPress?.();
  }
  return (
    <Pressable accessible={false} tabIndex={-1} onLongPress={onLongPress && handleLongPress} style={style}>
      {children}
    </Pressable>
  );
}
