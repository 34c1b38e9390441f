import * as z from 'zod';
import { defineEndpoint, idParams, pageOf, typedText, yearParameter } from '../core';
import { instalmentFlagSchema } from '../instalments';
import {
  dayRangeQuery,
  programChoicesQuery,
  transferFilterSchema,
  transferPageQuery,
} from './filter';
import {
  moneyApartSchema,
  programChoiceSchema,
  programYearSchema,
  transferDetailSchema,
  transferNoticeSchema,
  transferPageSchema,
  transfersSummarySchema,
} from './schemas';

const officialRead = { method: 'GET', officialOnly: true } as const;

export const listTransfers = defineEndpoint({
  ...officialRead,
  path: '/transfers',
  summary: 'Health and education transfers, newest first, with their total on the first page',
  query: transferPageQuery,
  reply: transferPageSchema,
});

export const getTransfer = defineEndpoint({
  ...officialRead,
  path: '/transfers/:id',
  summary: 'One transfer with every field, even if it was cancelled',
  params: idParams,
  reply: transferDetailSchema,
});

export const getTransfersSummary = defineEndpoint({
  ...officialRead,
  path: '/transfers/summary',
  summary: "A filter's total, by month against the year before, and by program",
  query: transferFilterSchema,
  reply: transfersSummarySchema,
});

export const getMoneyApart = defineEndpoint({
  ...officialRead,
  path: '/transfers/apart',
  summary: 'What the totals leave out: school money, shared taxes and amounts withheld',
  query: dayRangeQuery,
  reply: moneyApartSchema,
});

export const listTransferPrograms = defineEndpoint({
  ...officialRead,
  path: '/transfers/programs',
  summary: 'The programs that have paid the municipality',
  query: programChoicesQuery,
  reply: pageOf(programChoiceSchema),
});

export const getProgramYear = defineEndpoint({
  ...officialRead,
  path: '/transfers/programs/:programId',
  summary: "A program's instalments of one year, beside those of the year before",
  params: z.object({ programId: typedText(1, 200) }),
  query: z.strictObject({ year: yearParameter.optional() }),
  reply: programYearSchema,
});

export const listInstalmentFlags = defineEndpoint({
  method: 'GET',
  path: '/transfers/flags',
  summary: 'Instalments of steady programs that are late or smaller than usual',
  reply: pageOf(instalmentFlagSchema),
});

export const exportTransfersCsv = defineEndpoint({
  method: 'GET',
  path: '/transfers/export.csv',
  summary: 'The filtered list as a spreadsheet for Brazilian Excel',
  query: transferFilterSchema,
  file: 'text/csv; charset=utf-8',
});

export const exportTransfersPdf = defineEndpoint({
  method: 'GET',
  path: '/transfers/statement.pdf',
  summary: 'A statement of the filtered list, with its chart and totals by program',
  query: transferFilterSchema,
  file: 'application/pdf',
});

export const getTransferNotice = defineEndpoint({
  method: 'GET',
  path: '/transfers/notice',
  summary: 'A draft of the notice required by Lei 9.452/1997, art. 2',
  query: dayRangeQuery,
  reply: transferNoticeSchema,
});
