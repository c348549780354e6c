/** The HTTP status of each error code. The app maps the same codes to user-facing text. */
export const ERROR_HTTP_STATUSES = {
  INVALID_INPUT: 400,
  UNAUTHORIZED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  CONFLICT: 409,
  PAYLOAD_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,

  CODE_INCORRECT: 400,
  CODE_EXPIRED: 400,
  CODE_ATTEMPTS_EXCEEDED: 429,
  RESEND_TOO_SOON: 429,
  RESEND_LIMIT_REACHED: 429,
  MAIL_DELIVERY_FAILED: 502,

  MEMBERSHIP_REMOVED: 403,

  DEVICE_ALREADY_IN_STOCK: 409,
  DEVICE_NOT_IN_STOCK: 409,
  DEVICE_HAS_SALE: 409,
  IDENTIFIER_IN_USE: 409,
  IDENTIFIER_REQUIRED: 400,
  SELLER_REQUIRED: 400,
  TRANSACTION_NOT_LATEST: 409,
  PAYMENT_TOTAL_MISMATCH: 400,
  CASH_MOVEMENT_HAS_SOURCE: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_HTTP_STATUSES;

export class DomainError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DomainError';
    this.code = code;
  }
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERROR_HTTP_STATUSES, value);
}
