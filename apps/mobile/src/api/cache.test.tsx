import { getHome } from '@monitor-fiscal/domain/home';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { standIn } from '../../testing';
import { useHome } from '../hooks/useHome';
import { CACHE_KEY, eraseCache, MemberCache } from './cache';
import { MAX_CACHE_CHARACTERS, MAX_CACHED_READINGS, serializeWithinLimits } from './cacheLimits';
import { queryClient, reloadShownReadings } from './queryClient';

function LateWorks() {
  const { data, error } = useHome();
  return <Text>{`${data?.works.delayed ?? 'nothing'}, ${error?.message ?? 'no error'}`}</Text>;
}

const open = (memberId = 'ana') =>
  render(
    <MemberCache memberId={memberId}>
      <LateWorks />
    </MemberCache>,
  );
const stored = () => AsyncStorage.getItem(CACHE_KEY);
const pendingWrites = () => act(() => new Promise(resolve => setTimeout(resolve, 600)));

/** Loads Home, then closes the app: memory is gone and the device's storage stays. */
async function visitAndQuit(meanwhile = async () => {}) {
  const app = await open();
  await screen.findByText('2, no error');
  await meanwhile();
  await pendingWrites();
  await app.unmount();
  queryClient.clear();
}

test('after a restart, the last reply shows without a network', async () => {
  await visitAndQuit();
  standIn.goOffline();
  await open();
  expect(await screen.findByText('2, unreachable')).toBeOnTheScreen();
});

test('a reply whose refresh failed is still kept', async () => {
  await visitAndQuit(async () => {
    standIn.refuse('internal_error');
    await act(reloadShownReadings);
  });
  await open();
  expect(await screen.findByText('2, internal_error')).toBeOnTheScreen();
});

test('after a restart, an unchanged reply is revalidated by its ETag', async () => {
  await visitAndQuit();
  await open();
  await waitFor(() =>
    expect(standIn.callsTo(getHome).map(call => call.status)).toEqual([200, 304]),
  );
  expect(screen.getByText('2, no error')).toBeOnTheScreen();
});

test.each([
  ['belongs to another member', text => text, 'bruno'],
  ['is of another version', text => text.replace('"buster":"', '"buster":"old'), 'ana'],
  ['is cut short', text => text.slice(0, 200), 'ana'],
  ['is some other JSON', () => '[1]', 'ana'],
  ['holds a reply of the wrong shape', text => text.replace('"delayed":2', '"delayed":"2"'), 'ana'],
])('a cache that %s is not shown', async (_, damage, memberId) => {
  await visitAndQuit();
  await AsyncStorage.setItem(CACHE_KEY, damage(await stored()));
  standIn.goOffline();
  await open(memberId);
  expect(await screen.findByText('nothing, unreachable')).toBeOnTheScreen();
});

test('a delayed write does not bring an erased cache back', async () => {
  const app = await open();
  await screen.findByText('2, no error');
  await app.unmount();
  await eraseCache();
  await pendingWrites();
  expect(await stored()).toBeNull();
});

test('the cache is bounded, and a busy module does not evict a quiet one', () => {
  const query = (path, dataUpdatedAt) => ({
    queryKey: [path, dataUpdatedAt],
    state: { dataUpdatedAt, data: 'x'.repeat(50_000) },
  });
  const searches = Array.from({ length: 200 }, (_, index) => query('/transfers', 10 + index));
  const text = serializeWithinLimits({
    clientState: { queries: [...searches, query('/works', 1)] },
  });

  expect(text.length).toBeLessThan(MAX_CACHE_CHARACTERS);
  const keys = JSON.parse(text).clientState.queries.map(kept => kept.queryKey);
  expect(keys.slice(0, 2)).toEqual([
    ['/transfers', 209],
    ['/works', 1],
  ]);
});

test('memory is bounded too, and keeps what is on screen and the quiet modules', async () => {
  const read = (...queryKey) => queryClient.fetchQuery({ queryKey, queryFn: () => 'reply' });
  await open();
  await screen.findByText('2, no error');
  await read('/works');
  for (let search = 0; search < 2 * MAX_CACHED_READINGS; search++) {
    await read('/transfers', search);
  }

  const held = path => queryClient.getQueryCache().findAll({ queryKey: [path] }).length;
  expect(['/home', '/works', '/transfers'].map(held)).toEqual([1, 1, MAX_CACHED_READINGS - 1]);
});
