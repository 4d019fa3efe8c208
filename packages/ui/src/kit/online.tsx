import { toClientError } from '@debris/client/client-error';
import type { ReactNode } from 'react';
import type { AnyVariables, UseQueryResponse } from 'urql';
import { Failed, Loading } from './states';

interface Props<Data, Variables extends AnyVariables> {
  /** What `useQuery` returned. */
  query: UseQueryResponse<Data, Variables>;
  children(data: Data): ReactNode;
}

/** Shows what only the server knows, or why it cannot be shown. */
export function Online<Data, Variables extends AnyVariables>({
  query: [{ data, error, fetching }, run],
  children,
}: Props<Data, Variables>) {
  const retry = () => run({ requestPolicy: 'network-only' });
  if (!error || fetching) return data ? children(data) : <Loading />;
  const { code, message } = toClientError(error);
  if (code !== 'OFFLINE') return <Failed message={message} onRetry={retry} />;
  return (
    <Failed
      drawing="signal"
      title="This needs a connection"
      message="The server is out of reach. Try again when you have signal."
      onRetry={retry}
    />
  );
}
