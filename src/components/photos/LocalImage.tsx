import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';

export interface LocalImageProps extends Pick<ViewProps, 'className' | 'style'> {
  /** A file on this device. Remote photos go through `MediaImage`. */
  uri: string | null;
  /** Leave out for a decorative image. */
  label?: string;
  contentFit?: ImageContentFit;
}

/** `className` or `style` must give it a size, which it keeps while the image loads. */
export function LocalImage({
  uri,
  label = '',
  contentFit = 'cover',
  className = '',
  style,
}: LocalImageProps) {
  return (
    <View className={`overflow-hidden bg-muted ${className}`} style={style}>
      {uri !== null && (
        <Image
          source={uri}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          contentFit={contentFit}
          recyclingKey={uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
