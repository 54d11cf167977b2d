import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { IconName } from '@/constants/icons';
import { radius, sizes, spacing } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyles } from '@/hooks/use-theme';

interface NoticeProps {
  icon: IconName;
  message: string;
  isError?: boolean;
  /** Compact buttons. */
  children?: ReactNode;
}

export function Notice({ icon, message, isError, children }: NoticeProps) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={[styles.notice, isError && styles.error]}>
      <View role="alert" aria-live="polite" style={styles.row}>
        <Icon name={icon} size={sizes.smallIcon} color={isError ? 'error' : 'onSurfaceVariant'} />
        <AppText variant="caption" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  error: { backgroundColor: colors.errorContainer },
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
