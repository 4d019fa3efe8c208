import { useNav } from '../navigation/route';

/** Leaves a page after a save: for the hub if it was opened from there, and otherwise for its list. */
export function useGoBack(list: 'Manage' | 'Sites' | 'DebrisTypes'): () => void {
  const nav = useNav();
  return () => nav.popTo(nav.getState().routes.at(-2)?.name === 'Manage' ? 'Manage' : list);
}
