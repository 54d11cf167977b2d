export { VoiceSettingsScreen as default } from '@/components/voice/VoiceSettingsScreen';
