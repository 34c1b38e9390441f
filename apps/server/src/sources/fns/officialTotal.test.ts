import { expect, test } from 'vitest';
import { describeRecorded, recording } from '../../../testing/recordings';
import { clientServing } from '../../../testing/sourceClient';
import { FNS, MONTE_SIAO } from '../../../testing/transferSources';
import { readOfficialTotal } from './officialTotal';

describeRecorded("the FNS's consolidated report", () => {
  test('gives the net total, and tells apart two groups of one name', async () => {
    const body = recording('fns/monte-siao-2026-repasse-bloco-as-of-2026-09-02.json');
    const client = await clientServing({ [FNS]: () => ({ body }) });
    const total = await readOfficialTotal(MONTE_SIAO, { client, year: 2026 });
    expect(total.netCents).toBe(854049509);
    expect([10, 11].map(block => total.groupIdOf(block, 'ATENÇÃO PRIMÁRIA'))).toEqual([12, 18]);
  });
});
