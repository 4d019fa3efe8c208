import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useQuery, type AnyVariables, type UseQueryArgs } from 'urql';
import { useStore } from 'zustand';
import { useClient } from '../app/client-context';

/** Changes after each sync, which follows every save here and every change on the server. */
export const useLastSync = () => useStore(useClient().sync.store, (sync) => sync.lastSuccessAt);

/** A query that is asked again after each sync, while its screen is in front. */
export function useLiveQuery<Data, Variables extends AnyVariables>(
  args: UseQueryArgs<Variables, Data>,
) {
  const query = useQuery(args);
  const [{ fetching }, run] = query;
  const lastSync = useLastSync();
  const free = useIsFocused() && !fetching && !args.pause;
  const seen = useRef(lastSync);
  useEffect(() => {
    if (!free || seen.current === lastSync) return;
    seen.current = lastSync;
    run({ requestPolicy: 'network-only' });
  }, [free, lastSync, run]);
  return query;
}
