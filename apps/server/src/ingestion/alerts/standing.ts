import type { SourceId } from '@monitor-fiscal/domain';
import { describeRule, MAX_ENTRIES_AT_ONCE } from '@monitor-fiscal/domain/tracking';
import type { RuleRow } from '../../database/tables/tracking';
import { ruleKey } from './activeRules';
import { type Entry, type Evaluation, fireEntries } from './entries';
import { type Finding, loadFinder } from './findings';
import { forgetSightings, readSightings, saveSightings, type Sighting } from './sightings';

/** An entry, and what to remember if it gets into the inbox. */
interface Announcement extends Entry {
  sightings: Sighting[];
}

const sightingOf = ({ memberId, id }: RuleRow, { key, value }: Finding): Sighting => ({
  memberId,
  ruleId: id,
  subject: key,
  value,
});

function announcementsOf(rule: RuleRow, findings: Finding[]): Announcement[] {
  const each = findings.flatMap(finding =>
    finding.fact
      ? { ...finding, fact: finding.fact, rule, sightings: [sightingOf(rule, finding)] }
      : [],
  );
  const [first] = each;
  if (!first || each.length <= MAX_ENTRIES_AT_ONCE) {
    return each;
  }
  return [
    {
      ...first,
      subject: 'many',
      name: describeRule(rule, null),
      fact: { kind: 'many', count: each.length },
      sightings: each.flatMap(({ sightings }) => sightings),
    },
  ];
}

/**
 * Fires what a rule sees for the first time, or with another value. A change that the once-a-day
 * rule holds back is not remembered, so it is told the next day if it still stands.
 * `historyOf` is a source whose past is being loaded: module rules note its records in silence,
 * and leave other sources' for the next evaluation.
 */
export async function announceStanding(
  evaluation: Evaluation,
  allRules: RuleRow[],
  historyOf?: SourceId,
): Promise<void> {
  const { db } = evaluation;
  const rules = allRules.filter(
    ({ condition }) => condition !== 'new_transfer' && condition !== 'payment_received',
  );
  if (rules.length === 0) {
    return;
  }
  const [find, sightings] = await Promise.all([
    loadFinder(evaluation, rules),
    readSightings(db, rules),
  ]);

  const outcomes = rules.map(rule => {
    const { memberId, id: ruleId } = rule;
    const last = sightings.get(ruleKey(memberId, ruleId)) ?? new Map<string, string>();
    const findings = find(rule, last);
    const standing = new Set(findings.map(({ key }) => key));
    const muted = historyOf !== undefined && rule.scope === 'module';
    const isQuiet = ({ fact, sourceIds }: Finding) =>
      !fact || (muted && sourceIds.includes(historyOf));
    const changed = findings.filter(({ key, value }) => last.get(key) !== value);
    const news = muted ? [] : changed.filter(finding => !isQuiet(finding));
    return {
      announcements: announcementsOf(rule, news),
      noted: changed.filter(isQuiet).map(finding => sightingOf(rule, finding)),
      cleared: [...last.keys()]
        .filter(subject => !standing.has(subject))
        .map(subject => ({ memberId, ruleId, subject })),
    };
  });

  const announcements = outcomes.flatMap(outcome => outcome.announcements);
  const fired = await fireEntries(evaluation, announcements);
  await saveSightings(db, [
    ...outcomes.flatMap(({ noted }) => noted),
    ...announcements.flatMap(each => (fired.has(each) ? each.sightings : [])),
  ]);
  await forgetSightings(
    db,
    outcomes.flatMap(({ cleared }) => cleared),
  );
}
