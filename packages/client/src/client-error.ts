import { SERVER_ERROR_CODES, type ServerErrorCode } from '@debris/core/sync/error-codes';
import { CombinedError } from '@urql/core';
import { FileTooLargeError } from './ports/files';
import { PhotoError } from './ports/photos';

export type ErrorCode = ServerErrorCode | 'OFFLINE' | 'BAD_REPLY' | 'REFUSED' | 'SAVE_FAILED';

/** Its message is fit to show. */
export class ClientError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export const refused = (message: string) => new ClientError('REFUSED', message);

export const unreachable = () =>
  new ClientError('OFFLINE', 'Can’t reach the server. Check your connection and try again.');

export const badReply = () =>
  new ClientError(
    'BAD_REPLY',
    'The server’s answer could not be read. If this Wi-Fi has a sign-in page, open it first.',
  );

export const saveFailed = () =>
  new ClientError('SAVE_FAILED', 'Not saved. Free some storage on this device and try again.');

/** Converts an entry of a response's `errors`. An unknown code, as from a proxy, gives BAD_REPLY. */
export function parseServerError(error: { message: string; extensions?: Record<string, unknown> }) {
  const code = SERVER_ERROR_CODES.find((known) => known === error.extensions?.code);
  return code ? new ClientError(code, error.message) : badReply();
}

export function toClientError(error: unknown): ClientError {
  if (error instanceof ClientError) return error;
  if (error instanceof PhotoError || error instanceof FileTooLargeError)
    return refused(error.message);
  if (error instanceof CombinedError) {
    if (error.networkError instanceof ClientError) return error.networkError;
    return error.graphQLErrors[0] ? parseServerError(error.graphQLErrors[0]) : badReply();
  }
  return new ClientError('INTERNAL', 'Something went wrong. Try again.');
}
