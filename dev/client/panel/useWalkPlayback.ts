import { useState } from 'react';

import { playSeededWalk } from './devTools';

export type WalkPlayback = ReturnType<typeof useWalkPlayback>;

export function useWalkPlayback() {
  const [controller, setController] = useState<AbortController | null>(null);
  const [error, setError] = useState<unknown>(null);

  function setIsPlaying(shouldPlay: boolean) {
    controller?.abort();
    setError(null);
    if (!shouldPlay) return setController(null);

    const newController = new AbortController();
    setController(newController);
    playSeededWalk(newController.signal)
      .catch(setError)
      .finally(() => setController((current) => (current === newController ? null : current)));
  }

  return { isPlaying: controller !== null, setIsPlaying, error };
}
