import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_TITLE_SCALE = 1.4;

/** Leaves the current screen, also when a link opened it with nothing beneath. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The large title of a tab. Children are its actions. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

interface StackHeaderProps {
  /** A string, or a control such as the model chip. */
  title?: ReactNode;
  /** Shows a close icon instead of the back arrow. */
  isModal?: boolean;
  children?: ReactNode;
}

/** The header of a pushed screen. Children are its actions. */
export function StackHeader({ title, isModal, children }: StackHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={t(isModal ? 'common.close' : 'common.back')}
        color="onSurface"
        size={24}
        onPress={navigateBack}
      />
      {typeof title === 'string' ? (
        <AppText
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : (
        <View style={styles.control}>{title}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  tabHeader: { paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  control: { flex: 1, alignItems: 'flex-start' },
});
