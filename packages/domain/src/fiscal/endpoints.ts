import * as z from 'zod';
import { defineEndpoint, pageOf, pageParameters, yearParameter } from '../core';
import { fiscalEntrySchema, fiscalKindSchema, fiscalYearSchema } from './records';

export const listFiscalEntries = defineEndpoint({
  method: 'GET',
  path: '/fiscal',
  summary: 'Revenue and expense by period and category, oldest first',
  query: z.object({
    year: yearParameter.optional(),
    kind: fiscalKindSchema.optional(),
    ...pageParameters,
  }),
  reply: pageOf(fiscalEntrySchema),
  officialOnly: true,
});

export const getFiscalYear = defineEndpoint({
  method: 'GET',
  path: '/fiscal/summary',
  summary: "A year's result, periods and categories; by default the newest year with a result",
  query: z.object({ year: yearParameter.optional() }),
  reply: fiscalYearSchema,
  officialOnly: true,
});
