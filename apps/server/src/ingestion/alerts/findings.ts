import { ENTITY_TYPES, MODULE_SOURCES, type SourceId } from '@monitor-fiscal/domain';
import type { InstalmentFlag } from '@monitor-fiscal/domain/instalments';
import { type AlertFact, type Observation, observe } from '@monitor-fiscal/domain/tracking';
import { readInstalmentFlags } from '../../database/instalmentFlags';
import type { RuleRow } from '../../database/tables/tracking';
import { nameOfProgram, readTargets } from '../../database/targets';
import { programsOfRules } from './activeRules';
import type { Entry, Evaluation } from './entries';

/** Something that a standing condition holds for right now. */
export interface Finding extends Observation, Omit<Entry, 'rule' | 'fact'> {
  /** What its sighting is remembered under. */
  key: string;
  sourceIds: readonly SourceId[];
}

type Finder = (rule: RuleRow, lastValues: ReadonlyMap<string, string>) => Finding[];

function findingOfFlag(flag: InstalmentFlag): Finding {
  const { instalmentNumber: instalment, expectedBy, receivedCents, usualCents } = flag;
  const fact: AlertFact =
    flag.kind === 'late' && expectedBy
      ? { kind: 'late', instalment, expectedBy }
      : { kind: 'short', instalment, receivedCents, usualCents };
  return {
    fact,
    key: flag.key,
    value: flag.kind,
    subject: flag.programId,
    entityId: flag.transferId,
    name: nameOfProgram(flag),
    sourceIds: MODULE_SOURCES[flag.fund],
  };
}

/** Reads, once, only what these rules look at. */
export async function loadFinder(evaluation: Evaluation, rules: RuleRow[]): Promise<Finder> {
  const { db, municipalityId, today, now } = evaluation;
  const types = ENTITY_TYPES.filter(type => rules.some(rule => rule.entityType === type));
  const [flags, programs, ...lists] = await Promise.all([
    types.includes('transfer') ? readInstalmentFlags(db, municipalityId, today, now) : [],
    programsOfRules(evaluation, rules),
    ...types.filter(type => type !== 'transfer').map(type => readTargets(evaluation, type)),
  ]);
  const records = lists.flat();
  const byId = new Map(records.map(record => [record.target.id, record]));

  return (rule, lastValues) => {
    const { entityType, entityId } = rule;
    if (entityType === 'transfer') {
      return flags
        .filter(flag => !entityId || flag.programId === programs.get(entityId))
        .map(findingOfFlag);
    }
    const watched = entityId
      ? [byId.get(entityId) ?? []].flat()
      : records.filter(({ target }) => target.entityType === entityType);
    return watched.flatMap(({ target, sourceId }) => {
      const { id, name } = target;
      const seen = observe(rule, target, lastValues.get(id));
      return seen
        ? { ...seen, name, key: id, subject: id, entityId: id, sourceIds: [sourceId] }
        : [];
    });
  };
}
