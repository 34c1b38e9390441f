import type { SourceId } from '@monitor-fiscal/domain';
import { Command } from 'commander';
import { checkSource, type SourceVerdict } from '../ingestion/check';
import { describeTrouble, sourcesInTrouble, sourceWarnings } from '../ingestion/health';
import { municipalityOption, sourceOption, yearOption } from './options';
import { describeReading, warningLines } from './readings';
import { withServices } from './withServices';

interface CheckOptions {
  municipality: string;
  source?: SourceId;
  year?: number;
}

function printVerdict(verdict: SourceVerdict): void {
  const result = verdict.failure
    ? `${verdict.failure.kind}: ${verdict.failure.message}`
    : `fine (${describeReading(verdict)})${warningLines(verdict)}`;
  console.log(`${verdict.sourceId.padEnd(21)}${result}`);
  if (verdict.failure) {
    process.exitCode = 1;
  }
}

const check = new Command('check')
  .description('Try every source for one municipality, and store nothing')
  .requiredOption('--municipality <ibge>', 'the 7-digit IBGE code', municipalityOption)
  .option('--source <id>', 'only this source', sourceOption)
  .option('--year <year>', 'the year to try (default: last year)', yearOption)
  .action(({ municipality, source, year }: CheckOptions) =>
    withServices(async services => {
      const { CONNECTORS } = await import('../ingestion/connectors');
      const { lookUpMunicipality } = await import('../ingestion/registry');
      const town = await lookUpMunicipality(services, municipality);
      const chosen = CONNECTORS.filter(connector => !source || connector.id === source);
      await Promise.all(
        chosen.map(async connector =>
          printVerdict(await checkSource(services, connector, town, year)),
        ),
      );
    }),
  );

const status = new Command('status')
  .description('List warnings, and failing or stale sources; exits non-zero on the latter')
  .action(() =>
    withServices(async ({ database, clock }) => {
      const troubles = await database.asJobs(db => sourcesInTrouble(db, clock()));
      const warnings = await database.asJobs(db => sourceWarnings(db, clock()));
      warnings.forEach(warning => console.log(`warning: ${warning}`));
      console.log(troubles.map(describeTrouble).join('\n') || 'No source is failing or stale.');
      process.exitCode = troubles.length > 0 ? 1 : 0;
    }),
  );

export const sourcesCommand = new Command('sources')
  .description('Look into the official sources')
  .addCommand(check)
  .addCommand(status);
