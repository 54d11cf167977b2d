import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';

import { Icon } from './Icon';

const BADGE_SIZE = 72;

/** The large round icon above the title of a dialog or an empty state. */
export function IconBadge({ icon, isError }: { icon: IconName; isError?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isError && styles.error]}>
      <Icon name={icon} size={32} color={isError ? 'error' : 'primary'} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radius.pill,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  error: { backgroundColor: colors.errorContainer },
}));
