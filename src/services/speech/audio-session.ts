import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** expo-speech uses the app's audio session, and the silent switch of iOS mutes that session's default category. */
export async function enableSpeechInSilentMode(): Promise<void> {
  if (Platform.OS === 'ios') await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}
