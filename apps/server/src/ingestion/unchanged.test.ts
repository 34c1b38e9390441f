import { SOURCE_IDS } from '@monitor-fiscal/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation } from '../../testing/installation';
import { forgetReadings, rowVersions, writesBetween } from '../../testing/officialRows';

let app;
beforeAll(async () => {
  app = await startInstallation();
  await app.addOrganization();
});
afterAll(() => app.close());

test.each(SOURCE_IDS)('reading %s again, unchanged, writes no official row', async sourceId => {
  const { database } = app.services;
  async function writesOfReading() {
    const before = await rowVersions(database);
    const outcomes = await app.ingest(sourceId);
    expect(outcomes.filter(outcome => outcome.failure)).toEqual([]);
    return writesBetween(before, await rowVersions(database));
  }

  expect(await writesOfReading()).not.toEqual([]);
  expect(await writesOfReading()).toEqual([]);
  await forgetReadings(database);
  expect(await writesOfReading()).toEqual([]);
});
