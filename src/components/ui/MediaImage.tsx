import { useQuery } from '@tanstack/react-query';
import { Image, type ImageContentFit } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { getIdToken } from '../../services/auth';
import { resolveMediaUrl } from '../../services/media';
import { Icon, type IconName } from './Icon';

interface MediaImageProps extends Pick<ViewProps, 'className' | 'style'> {
  /** A MediaStore URL. Any other URL is never loaded. */
  url: string | null;
  /** Leave out for a decorative image. */
  label?: string;
  placeholderIcon?: IconName;
  placeholderSize?: number;
  contentFit?: ImageContentFit;
}

function useImageSource(url: string | null) {
  const { uri, isPrivate = false } = (url && resolveMediaUrl(url)) || {};
  const { data: idToken } = useQuery({
    queryKey: ['idToken'],
    queryFn: getIdToken,
    enabled: isPrivate,
    gcTime: 0,
  });

  return useMemo(() => {
    if (!uri || (isPrivate && !idToken)) return null;
    return { uri, headers: isPrivate ? { Authorization: `Bearer ${idToken}` } : undefined };
  }, [uri, isPrivate, idToken]);
}

/** `className` or `style` must give it a size, which it keeps while the image loads. */
export function MediaImage({
  url,
  label = '',
  placeholderIcon = 'image-outline',
  placeholderSize = 22,
  contentFit = 'cover',
  className = '',
  style,
}: MediaImageProps) {
  const source = useImageSource(url);
  return (
    <View
      className={`items-center justify-center overflow-hidden bg-muted ${className}`}
      style={style}
    >
      <Icon name={placeholderIcon} size={placeholderSize} />
      {source && (
        <Image
          source={source}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          contentFit={contentFit}
          recyclingKey={source.uri}
          cachePolicy={source.headers ? 'none' : 'memory-disk'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
