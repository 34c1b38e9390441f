import { municipalityIdSchema, sourceIdSchema, yearParameter } from '@monitor-fiscal/domain';
import { InvalidArgumentError } from 'commander';
import type * as z from 'zod';
import { cnpjField } from '../sources/payments';

/** Turns a schema into a parser for a command's option. */
export const parsedBy =
  <Value>(schema: z.ZodType<Value>) =>
  (text: string): Value => {
    const parsed = schema.safeParse(text.trim());
    if (!parsed.success) {
      throw new InvalidArgumentError(`${parsed.error.issues[0]?.message}.`);
    }
    return parsed.data;
  };

export const cnpjOption = parsedBy(cnpjField);
export const municipalityOption = parsedBy(municipalityIdSchema);
export const sourceOption = parsedBy(sourceIdSchema);
export const yearOption = parsedBy(yearParameter);
