/** The `extensions.code` values of the server's errors, with the HTTP status of each. */
export const HTTP_STATUS = {
  BAD_INPUT: 400,
  SIGN_IN_FAILED: 400,
  UNAUTHENTICATED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  CONFLICT: 409,
  TOO_LARGE: 413,
  TOO_MANY: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
} as const;

export type ServerErrorCode = keyof typeof HTTP_STATUS;
export const SERVER_ERROR_CODES = Object.keys(HTTP_STATUS) as ServerErrorCode[];
