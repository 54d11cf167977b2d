import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { sizes, spacing, type Tint } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tint?: Tint;
  /** Short text at the right of the title, or below it if the two do not fit on one line. */
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, description, icon, tint = 'violet', value, trailing, onPress, isDestructive, isDisabled } = props;
  const content = (
    <>
      {icon && <IconTile icon={icon} tint={isDestructive ? 'red' : tint} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'onSurface'} style={styles.shrinkable}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText color="onSurfaceVariant" style={styles.shrinkable}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-right" /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={isDisabled} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - spacing.xxs,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
});
