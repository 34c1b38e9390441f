import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import * as z from 'zod';
import { i18n } from '../../locales';

type Issue = z.core.$ZodIssue;

const textRuleSchema = z.object({
  rule: z.enum(['tooShort', 'tooLong', 'badCharacter']),
  limit: z.number().default(0),
});

function wordIssue(issue: Issue, typed: unknown): string {
  if (typed === undefined || typed === null || String(typed).trim() === '') {
    return i18n.t('form.required');
  }
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum);
    return i18n.t(issue.origin === 'string' ? 'form.tooShort' : 'form.tooSmall', { limit });
  }
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    return i18n.t(issue.origin === 'string' ? 'form.tooLong' : 'form.tooBig', { limit });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return i18n.t('form.email');
  }
  const broken = issue.code === 'custom' ? textRuleSchema.safeParse(issue.params).data : undefined;
  return broken ? i18n.t(`form.${broken.rule}`, { limit: broken.limit }) : i18n.t('form.invalid');
}

export type CheckedForm<Typed extends FieldValues, Checked> = UseFormReturn<
  Typed,
  unknown,
  Checked
>;

/**
 * A flat form checked by the schema that the server uses, with its errors in the user's language.
 * `explain` words the issues that the usual messages do not cover.
 */
export function useCheckedForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  explain?: (issue: Issue) => string | undefined,
): CheckedForm<Typed, Checked> {
  return useForm<Typed, unknown, Checked>({
    defaultValues,
    resolver: typed => {
      const result = schema.safeParse(typed);
      if (result.success) {
        return { values: result.data, errors: {} };
      }
      const errors: FieldErrors = {};
      for (const issue of result.error.issues) {
        // A rule about the whole form is shown by its first field.
        const field = String(issue.path[0] ?? Object.keys(typed)[0]);
        errors[field] ??= {
          type: issue.code,
          message: explain?.(issue) ?? wordIssue(issue, typed[field]),
        };
      }
      return { values: {}, errors: errors as FieldErrors<Typed> };
    },
  });
}
