import { Image, type ImageProps } from 'expo-image';

interface StoredImageProps extends Omit<ImageProps, 'source'> {
  /** A signed URL from the server, or a local URI. */
  url: string;
}

/** An image cached by its path, so that it still shows after its signed URL has changed or expired. */
export function StoredImage({ url, ...props }: StoredImageProps) {
  const [cacheKey] = url.split('?');
  return (
    <Image
      source={{ uri: url, cacheKey }}
      recyclingKey={cacheKey}
      cachePolicy="memory-disk"
      transition={150}
      {...props}
    />
  );
}
