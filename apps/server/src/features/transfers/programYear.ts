import { layOutProgramYear, type ProgramYear, yearRange } from '@monitor-fiscal/domain/transfers';
import { orNotFound } from '../paging';
import type { MemberContext } from '../route';
import { readCoverage } from './coverage';
import { NEWEST_FIRST, transfersMatching } from './matching';

export async function readProgramYear(
  context: MemberContext,
  programId: string,
  year: number,
): Promise<ProgramYear> {
  const ofProgram = transfersMatching(context, {}).where('programId', '=', programId);
  const [latest, payments, coverageOf] = await Promise.all([
    ofProgram
      .select(['programId', 'program', 'fund', 'groupId', 'id as latestTransferId'])
      .orderBy(NEWEST_FIRST)
      .limit(1)
      .executeTakeFirst(),
    ofProgram
      .select(['id', 'date', 'amountCents', 'instalment', 'subProgram', 'period'])
      .select(['instalmentYear', 'instalmentNumber', 'instalmentCount'])
      // An instalment can be paid in the year before its own, or any time after.
      .where('date', '>=', yearRange(year - 2).from)
      .orderBy('date')
      .orderBy('amountCents', 'desc')
      .orderBy('id')
      .execute(),
    readCoverage(context),
  ]);
  const program = orNotFound(latest, 'program');
  const coverage = coverageOf({ fund: program.fund, program: [programId] });
  return { ...program, ...layOutProgramYear(year, payments, coverage) };
}
