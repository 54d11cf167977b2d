import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/tokens';
import { useAccount } from '@/hooks/use-account';
import { openStore } from '@/hooks/use-paywall';
import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The balance pill of a header. It opens the Store. */
export function CreditBalance() {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useAccount();
  if (!user) return null;
  return (
    <Touchable
      aria-label={t('common.balance', { count: user.creditBalance })}
      onPress={() => openStore()}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name="star-four-points" size={14} color="onPrimaryContainer" />
        <AppText variant="label" color="onPrimaryContainer" maxFontSizeMultiplier={1.4}>
          {t('common.number', { value: user.creditBalance })}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
