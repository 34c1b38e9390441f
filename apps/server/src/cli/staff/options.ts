import { parseDay } from '@monitor-fiscal/domain';
import { emailSchema } from '@monitor-fiscal/domain/accounts';
import { Option } from 'commander';
import * as z from 'zod';
import { parsedBy } from '../options';

export const emailOption = parsedBy(emailSchema);

export const dayOption = parsedBy(
  z.string().transform(parseDay).pipe(z.string('Expected a real day, as 2027-12-31 or 31/12/2027')),
);

export const organizationFlag = (): Option =>
  new Option('--org <id>', 'the organization, as "org list" shows it')
    .argParser(parsedBy(z.uuid('Expected an id from "org list"')))
    .makeOptionMandatory();

export const jsonFlag = (): Option => new Option('--json', 'print JSON');
