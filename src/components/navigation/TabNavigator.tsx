import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomBar } from '@/components/common/BottomBar';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { radius, sizes, spacing } from '@/constants/tokens';
import { useAppSelector } from '@/hooks/use-store';
import { createStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';

const TABS = [
  { route: 'index', name: 'chat', icon: 'message-text-outline', selectedIcon: 'message-text' },
  { route: 'tools', name: 'tools', icon: 'toolbox-outline', selectedIcon: 'toolbox' },
  { route: 'create', name: 'create', icon: 'creation-outline', selectedIcon: 'creation' },
  { route: 'library', name: 'library', icon: 'view-grid-outline', selectedIcon: 'view-grid' },
  { route: 'settings', name: 'settings', icon: 'cog-outline', selectedIcon: 'cog' },
] as const;

export function TabNavigator() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasUnseenResult = useAppSelector(({ creation }) => creation.hasUnseenResult);

  function selectTab(route: string) {
    playHaptic('select');
    navigation.navigate(route);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <BottomBar role="tablist" style={styles.tabs}>
        {TABS.map((tab) => {
          const isSelected = state.routes[state.index]?.name === tab.route;
          const isMarked = tab.name === 'library' && hasUnseenResult;
          return (
            <Touchable
              key={tab.route}
              role="tab"
              aria-selected={isSelected}
              aria-label={isMarked ? t('library.unseenTab', { tab: t('common.tabs.library') }) : undefined}
              onPress={() => selectTab(tab.route)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon
                  name={isSelected ? tab.selectedIcon : tab.icon}
                  color={isSelected ? 'primary' : 'onSurfaceVariant'}
                />
                {isMarked && <View style={styles.mark} />}
              </View>
              <AppText
                variant="tag"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {t(`common.tabs.${tab.name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </BottomBar>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.outlineVariant, backgroundColor: colors.surface },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.xs,
  },
  // A long label widens its tab, and the others share what remains.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  mark: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
