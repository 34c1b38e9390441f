import * as z from 'zod';

/** Every refusal the API gives, with its HTTP status. The app words each code for the user. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_token: 400,
  wrong_password: 400,
  wrong_credentials: 401,
  session_expired: 401,
  member_removed: 401,
  subscription_inactive: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  address_in_use: 409,
  last_admin: 409,
  limit_reached: 409,
  too_large: 413,
  too_many_requests: 429,
  internal_error: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  /** The input at fault, when there is one. */
  field: z.string().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** An expected "no", safe to show to the caller. Anything else thrown is a fault of ours. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}
