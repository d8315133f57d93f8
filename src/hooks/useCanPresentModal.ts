import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

// Longer than both a screen's pop animation and a modal's fade.
const REFOCUS_DELAY_MS = 600;

/**
 * False while another screen is on top, and shortly after. That screen may have closed from its
 * discard confirmation, and iOS drops a modal that is presented while another is being dismissed.
 */
export function useCanPresentModal(): boolean {
  const isFocused = useIsFocused();
  const [canPresent, setCanPresent] = useState(isFocused);
  if (canPresent && !isFocused) setCanPresent(false);

  useEffect(() => {
    if (canPresent || !isFocused) return undefined;
    const timer = setTimeout(() => setCanPresent(true), REFOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canPresent, isFocused]);

  return canPresent;
}
