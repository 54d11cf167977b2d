import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';

export function StoreNotice({ icon, title, message }: { icon: IconName; title: string; message: string }) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.notice}>
      <Icon name={icon} color="onPrimaryContainer" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="onPrimaryContainer">
          {title}
        </AppText>
        <AppText variant="caption" color="onPrimaryContainer">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
}));
