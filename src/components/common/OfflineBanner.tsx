import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/tokens';
import { useIsOnline } from '@/hooks/use-online';
import { useAppSelector } from '@/hooks/use-store';
import { createStyles } from '@/hooks/use-theme';
import { selectIsSignedIn } from '@/state/session';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  if (useIsOnline()) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={sizes.smallIcon} color="inverseOnSurface" />
      <AppText variant="caption" color="inverseOnSurface" style={styles.text}>
        {t(isSignedIn ? 'common.offline' : 'common.offlineSignedOut')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.inverseSurface,
  },
  text: { flex: 1 },
}));
