import { AMENDMENT_TYPES } from '@monitor-fiscal/domain/amendments';
import { WORK_STATUSES } from '@monitor-fiscal/domain/works';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startInstallation } from '../../../testing/installation';
import { DEMO_TOWN } from '../world';
import { seedDemoWorkHistory } from './history';

const SOURCES = ['amendments', 'transferegov-special', 'congress', 'sismob', 'caixa-works'];

describe.each([
  ['2027-01-01T15:00:00Z', '2026-12-31'],
  ['2028-08-20T15:00:00Z', '2028-08-19'],
])('the demo at %s', (now, yesterday) => {
  test('has every type of amendment and every status of work', async () => {
    const app = await startInstallation({ now });
    onTestFinished(app.close);
    const member = await app.addOrganization();
    for (const source of SOURCES) {
      expect((await app.ingest(source)).filter(outcome => outcome.failure)).toEqual([]);
    }
    await seedDemoWorkHistory(app.services, DEMO_TOWN);
    await seedDemoWorkHistory(app.services, DEMO_TOWN);

    const amendments = (await member.get('/amendments')).body.items;
    expect(new Set(amendments.map(each => each.type))).toEqual(new Set(AMENDMENT_TYPES));
    expect(amendments.filter(each => each.committedCents === 200_000_00)).toMatchObject([
      { paidCents: 50_000_00, executionPct: 25, affiliation: { party: 'PFA', state: 'MG' } },
    ]);

    const works = (await member.get('/works')).body.items;
    expect([...new Set(works.map(each => each.status))]).toEqual(WORK_STATUSES);
    const late = works.find(each => each.plannedEnd === yesterday);
    expect(late).toMatchObject({ system: 'health_works', pctComplete: 80, status: 'delayed' });
    const { history } = (await member.get(`/works/${late.id}`)).body;
    expect(history.map(event => event.pct)).toEqual([0, 28, 56, 80, 80]);
  });
});
