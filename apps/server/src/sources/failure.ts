import type * as z from 'zod';

/**
 * - `unreachable`: no usable answer came.
 * - `changed`: the answer is not in the shape we know.
 * - `inconsistent`: it is incomplete, for another town, or at odds with its own totals.
 */
type FailureKind = 'unreachable' | 'changed' | 'inconsistent';

/** A failed sync. Members and staff see the message, so it never quotes a private person. */
export class SourceFailure extends Error {
  override readonly name = 'SourceFailure';

  constructor(
    readonly kind: FailureKind,
    message: string,
  ) {
    super(message);
  }
}

/** Checks part of a reply, and names the field that differs. `within` is that part's own name. */
export function expectShape<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  what: string,
  within?: string,
): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (parsed.success) {
    return parsed.data;
  }
  const [issue] = parsed.error.issues;
  const path = [within ?? [], issue?.path ?? []].flat();
  const field = path.length > 0 ? `field ${path.join('.')}` : 'its top level';
  throw new SourceFailure('changed', `${what} changed at ${field}: ${issue?.message}`);
}
