import { Image } from 'expo-image';
import type { ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** An image that fills its parent. It is cached in memory only, so that no copy outlives a delete. */
export function Picture({ uri, ...image }: ImageProps & { uri: string }): ReactNode {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      loading="eager"
      draggable={false}
      accessible={Boolean(image.accessibilityLabel)}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      {...image}
    />
  );
}
