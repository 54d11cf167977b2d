import { Stack } from 'expo-router';

export default function SignInNavigator() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
