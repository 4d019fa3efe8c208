import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../app/client-context';
import { useNav } from '../navigation/route';

/** With no site, no ticket can be written, so such a project opens on what it still needs. */
export function useOpenSetup(): void {
  const { data, session } = useClient();
  const nav = useNav();
  const isBare = useStore(data.store, ({ setup }) => setup?.sites.size === 0);
  useEffect(() => {
    if (isBare && session.can('manage') && nav.isFocused()) nav.navigate('Manage');
  }, [isBare, session, nav]);
}
