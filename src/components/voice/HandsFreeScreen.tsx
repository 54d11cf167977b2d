import { useKeepAwake } from 'expo-keep-awake';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { EmptyState } from '@/components/common/EmptyState';
import { navigateBack } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { ModelChip } from '@/components/common/ModelChip';
import { Screen } from '@/components/common/Screen';
import { createTheme } from '@/constants/theme';
import { sizes, spacing } from '@/constants/tokens';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useAppTheme } from '@/hooks/use-theme';
import { useHandsFree } from '@/hooks/voice/use-hands-free';
import { selectAppearance } from '@/state/appearance';
import type { MicrophoneAccess } from '@/state/voice/slice';
import { checkMicrophoneAccess } from '@/state/voice/speech';

import { HandsFreeStage } from './HandsFreeStage';

/** Dark in both modes, so that it does not glare in a car at night. */
export function HandsFreeScreen() {
  const { t } = useTranslation();
  const { accent, textScale } = useAppSelector(selectAppearance);
  const session = useHandsFree();
  const isFocused = useIsFocused();
  const { access, mode } = session;

  const header = (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common.close')} color="onSurface" size={24} onPress={navigateBack} />
      <View style={styles.model}>
        <ModelChip model={session.model} onSelect={({ id }) => session.chooseModel(id)} />
      </View>
      <IconButton
        icon="tune-variant"
        label={t('voice.settings.open')}
        color="onSurface"
        onPress={() => router.navigate('/settings/voice')}
      />
    </View>
  );

  return (
    <ThemeProvider theme={createTheme('dark', accent, textScale)}>
      {isFocused && <ScreenEffects />}
      <Screen header={header} backdrop={<Glow centerY={access && !mode ? '0%' : '42%'} />}>
        {mode ? (
          <HandsFreeStage session={session} isOnDevice={mode.isOnDevice} />
        ) : (
          access && <AccessExplainer access={access} />
        )}
      </Screen>
    </ThemeProvider>
  );
}

function ScreenEffects() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <StatusBar style="light" />;
}

function Glow({ centerY }: { centerY: string }) {
  const { colors, gradient } = useAppTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="glow" cx="50%" cy={centerY} r="62%">
          <Stop offset={0} stopColor={gradient[1]} stopOpacity={0.72} />
          <Stop offset={0.55} stopColor={gradient[1]} stopOpacity={0.32} />
          <Stop offset={1} stopColor={gradient[1]} stopOpacity={0.1} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={colors.mediaBackground} />
      <Rect width="100%" height="100%" fill="url(#glow)" />
    </Svg>
  );
}

function AccessExplainer({ access }: { access: MicrophoneAccess }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();

  if (!access.mode) {
    return (
      <EmptyState
        icon="microphone-question"
        title={t('voice.access.unsupportedTitle')}
        message={t('voice.access.unsupportedMessage')}
        action={{ label: t('common.goBack'), onPress: navigateBack }}
      />
    );
  }
  if (access.permission === 'denied') {
    return (
      <EmptyState
        icon="microphone-off"
        title={t('voice.access.deniedTitle')}
        message={t('voice.access.deniedMessage')}
        action={{ label: t('common.openSettings'), onPress: () => void system.openAppSettings() }}
      />
    );
  }
  return (
    <EmptyState
      icon="microphone-outline"
      title={t('voice.access.requestTitle')}
      message={t('voice.access.requestMessage')}
      action={{
        label: t('voice.access.allow'),
        onPress: () => void dispatch(checkMicrophoneAccess({ shouldPrompt: true })),
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.header, paddingHorizontal: spacing.xs },
  model: { flex: 1, alignItems: 'center' },
});
