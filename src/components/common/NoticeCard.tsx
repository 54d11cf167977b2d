import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Says why a screen opened without the user asking for it. */
export function NoticeCard({ icon, title, message }: { icon: IconName; title: string; message?: string }) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.notice}>
      <Icon name={icon} color="onPrimaryContainer" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="onPrimaryContainer">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color="onPrimaryContainer">
            {message}
          </AppText>
        )}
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
    borderWidth: 1,
    borderColor: `${colors.primary}55`,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
}));
