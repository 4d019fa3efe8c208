import { useEffect, useState } from 'react';
import { usePorts } from '../../app/client-context';

const fragmentOf = (url: string) => new URL(url).hash.slice(1);

/** In a browser, the code in the link that opened this page. Empty if there is none. */
export function useLinkedCode(): string {
  const { usesUrls } = usePorts();
  const [code, setCode] = useState(() => (usesUrls ? fragmentOf(window.location.href) : ''));
  useEffect(() => {
    if (!usesUrls) return;
    // A second link, opened in the same tab, does not load the page again.
    const follow = ({ newURL }: HashChangeEvent) => setCode(fragmentOf(newURL));
    window.addEventListener('hashchange', follow);
    return () => window.removeEventListener('hashchange', follow);
  }, [usesUrls]);
  return code;
}
