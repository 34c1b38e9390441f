import * as z from 'zod';
import { defineEndpoint, idParams, pageOf, pageParameters, yearParameter } from '../core';
import { INDICATOR_GROUPS } from './catalogue';
import { indicatorSchema, indicatorTrendSchema } from './records';

export const listIndicators = defineEndpoint({
  method: 'GET',
  path: '/indicators',
  summary: "Each indicator's newest value, or its value in one year",
  query: z.object({
    group: z.enum(INDICATOR_GROUPS).optional(),
    year: yearParameter.optional(),
    ...pageParameters,
  }),
  reply: pageOf(indicatorSchema),
  officialOnly: true,
});

export const getIndicator = defineEndpoint({
  method: 'GET',
  path: '/indicators/:id',
  summary: 'One indicator with its five-year trend',
  params: idParams,
  reply: indicatorTrendSchema,
  officialOnly: true,
});
