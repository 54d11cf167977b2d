import { Image } from 'expo-image';

export function Logo({ size }: { size: number }) {
  return (
    <Image
      source={require('../../../assets/logo.svg')}
      style={{ width: size, height: size }}
      accessibilityLabel=""
      aria-hidden
    />
  );
}
