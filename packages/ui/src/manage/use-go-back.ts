import { useNav } from '../navigation/route';

/** Leaves a page after a save. A page opened by its address has nothing behind it but Home. */
export function useGoBack(list: 'Manage' | 'Sites' | 'DebrisTypes'): () => void {
  const nav = useNav();
  return () => (nav.getState().routes.length > 2 ? nav.goBack() : nav.popTo(list));
}
