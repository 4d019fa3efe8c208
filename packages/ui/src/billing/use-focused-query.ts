import { useIsFocused } from '@react-navigation/native';
import { useQuery, type AnyVariables, type UseQueryArgs } from 'urql';

/** Refetches when the screen regains focus. It does not poll, so amounts are stable during a review. */
export function useFocusedQuery<Data, Variables extends AnyVariables>(
  args: UseQueryArgs<Variables, Data>,
) {
  return useQuery({ ...args, pause: !useIsFocused() });
}
