import { useQuery } from '@tanstack/react-query';
import { Image, type ImageContentFit } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { getIdToken } from '../../services/auth';
import { subscribeToConnectivity, subscribeToForeground } from '../../services/connectivity';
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

/** After `handleError`, `attemptIndex` increases at the next reconnection or return to the app. */
function useLoadAttempt() {
  const [attempt, setAttempt] = useState({ index: 0, hasFailed: false });

  useEffect(() => {
    if (!attempt.hasFailed) return undefined;

    function retryLoad(canRetry: boolean) {
      if (canRetry) setAttempt({ index: attempt.index + 1, hasFailed: false });
    }
    const unsubscribeFromConnectivity = subscribeToConnectivity(retryLoad);
    const unsubscribeFromForeground = subscribeToForeground(retryLoad);
    return () => {
      unsubscribeFromConnectivity();
      unsubscribeFromForeground();
    };
  }, [attempt]);

  return {
    attemptIndex: attempt.index,
    handleError: () => setAttempt({ ...attempt, hasFailed: true }),
  };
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
  const { attemptIndex, handleError } = useLoadAttempt();
  return (
    <View
      className={`items-center justify-center overflow-hidden bg-muted ${className}`}
      style={style}
    >
      <Icon name={placeholderIcon} size={placeholderSize} />
      {source && (
        <Image
          key={attemptIndex}
          source={source}
          onError={handleError}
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
