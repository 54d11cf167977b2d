import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, sizes, spacing } from '@/constants/tokens';
import type { ModelInfo } from '@/services/api/generated';

import { colors } from '../theme';
import { Icon, ModelAvatar } from './Icon';
import { WatchText } from './WatchText';

export interface Action {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function RoundButton({
  icon,
  label,
  onPress,
  isPrimary,
  size = sizes.touchTarget,
}: Action & { isPrimary?: boolean; size?: number }) {
  const backgroundColor = isPrimary ? colors.primary : colors.surfaceVariant;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.round, { width: size, height: size, backgroundColor }, pressed && styles.pressed]}
    >
      <Icon name={icon} size={size / 2} color={isPrimary ? colors.onPrimary : colors.onSurface} />
    </Pressable>
  );
}

export function BackButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return <RoundButton icon="arrow-left" label={t('common.back')} onPress={onPress} />;
}

export function ButtonRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

export function ModelButton({ model, onPress }: { model: ModelInfo; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('common.models.current', { model: model.displayName })}
      onPress={onPress}
      style={({ pressed }) => [styles.model, pressed && styles.pressed]}
    >
      <ModelAvatar avatar={model.avatar} size={24} />
      <WatchText variant="label" color="primary" numberOfLines={1} style={styles.modelName}>
        {model.displayName}
      </WatchText>
      <Icon name="chevron-down" size={16} color={colors.primary} />
    </Pressable>
  );
}

interface PillRowProps {
  title: string;
  detail?: string;
  leading: ReactNode;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  onPress(): void;
}

export function PillRow({ title, detail, leading, isChecked, onPress }: PillRowProps) {
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [styles.pill, isChecked && styles.checked, pressed && styles.pressed]}
    >
      <View style={styles.leading}>{leading}</View>
      <View style={styles.labels}>
        <WatchText variant="label" align="left" numberOfLines={2}>
          {title}
        </WatchText>
        {!!detail && (
          <WatchText variant="detail" align="left" color="onSurfaceVariant" numberOfLines={1}>
            {detail}
          </WatchText>
        )}
      </View>
      {isChecked && <Icon name="check" size={sizes.smallIcon} color={colors.primary} />}
    </Pressable>
  );
}

export function ActionRow({ icon, label, onPress }: Action) {
  return <PillRow title={label} leading={<Icon name={icon} color={colors.primary} />} onPress={onPress} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  model: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  modelName: { flexShrink: 1, marginLeft: spacing.xxs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  checked: { backgroundColor: colors.primaryContainer },
  leading: { minWidth: 28, alignItems: 'center' },
  labels: { flex: 1 },
});
