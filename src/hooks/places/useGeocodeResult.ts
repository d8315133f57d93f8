import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { callAction } from '../../services/actions';

const DEBOUNCE_DELAY_MS = 250;

/** Geocodes `text` once typing pauses. The previous result stays until the next one arrives. */
export function useGeocodeResult(text: string) {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: ['places.geocodeAddress', { text: debouncedText }],
    queryFn: () => callAction('places.geocodeAddress', { text: debouncedText }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  return {
    result: data,
    error,
    /** True while `result` belongs to an earlier text. */
    isOutdated: isPlaceholderData || debouncedText !== text,
    retry: () => void refetch(),
  };
}
