import { randomUUID } from 'node:crypto';
import { BRASILIA_TIME_ZONE, dayIn, type SourceId, yearOf } from '@monitor-fiscal/domain';
import { Command } from 'commander';
import { runSource, type SliceOutcome, TOWNS_AT_ONCE } from '../ingestion/run';
import { subscribedTowns } from '../ingestion/towns';
import { municipalityOption, sourceOption, yearOption } from './options';
import { describeReading, warningLines } from './readings';
import { withServices } from './withServices';

interface IngestOptions {
  source?: SourceId;
  municipality?: string;
  year?: number;
}

function printOutcome({ sourceId, town, year, failure, ...report }: SliceOutcome): void {
  const where = [sourceId, `${town.name} (${town.id})`, year].filter(Boolean).join(' ');
  if (failure) {
    console.error(`${where}: FAILED. ${failure.message}`);
  } else {
    console.log(`${where}: ${describeReading(report)}${warningLines(report)}`);
  }
}

export const ingestCommand = new Command('ingest')
  .description('Read the official sources now, and evaluate the alert rules')
  .option('--source <id>', 'only this source', sourceOption)
  .option('--municipality <ibge>', 'only this municipality', municipalityOption)
  .option('--year <year>', 'only this year, for the sources that have years', yearOption)
  .action(({ source, municipality, year }: IngestOptions) =>
    withServices(async services => {
      const now = services.clock();
      if (year && year > yearOf(dayIn(BRASILIA_TIME_ZONE, now))) {
        throw new Error(`The year ${year} has not begun.`);
      }
      const towns = await services.database.asJobs(db => subscribedTowns(db, now, municipality));
      if (towns.length === 0) {
        const whose = municipality ? `Municipality ${municipality} has no` : 'There is no';
        throw new Error(
          `${whose} active or grace subscription. See "org create" and "subscription set".`,
        );
      }
      const { CONNECTORS } = await import('../ingestion/connectors');
      const options = {
        year,
        runId: randomUUID(),
        townsAtOnce: TOWNS_AT_ONCE,
        onOutcome: printOutcome,
      };
      const outcomes = await Promise.all(
        CONNECTORS.filter(connector => !source || connector.id === source).map(connector =>
          runSource(services, connector, towns, options),
        ),
      );
      if (outcomes.flat().some(outcome => outcome.failure)) {
        process.exitCode = 1;
      }
    }),
  );
