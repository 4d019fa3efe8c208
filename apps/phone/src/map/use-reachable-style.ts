import { useEffect, useState } from 'react';

/**
 * The style's address once it has answered, and null until then. MapLibre draws nothing, not even
 * our own shapes, while it waits for a style, and on one bar of signal that can be minutes.
 */
export function useReachableStyle(url: string | null): [string | null, giveUp: () => void] {
  const [reached, setReached] = useState<string | null>(null);

  useEffect(() => {
    if (!url) return;
    const request = new AbortController();
    fetch(url, { signal: request.signal })
      .then((response) => response.json())
      .then((style: { layers?: unknown }) => setReached(Array.isArray(style.layers) ? url : null))
      .catch(() => setReached(null));
    return () => {
      request.abort();
      setReached(null);
    };
  }, [url]);

  return [reached === url ? url : null, () => setReached(null)];
}
