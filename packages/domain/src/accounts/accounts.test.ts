import { describe, expect, test } from 'vitest';
import { dataAccessAt, latestMoment } from './access';
import { appLinkTo, findPastedToken, parseAccountLink, webLinkTo } from './links';
import { graceDaysLeft, subscriptionPhaseOn } from './subscription';

const token = '0123456789abcdef'.repeat(3);

describe('links', () => {
  test.each(['invite', 'reset'])(
    'a link of purpose %s reads back, from the web and the app',
    purpose => {
      const link = { purpose, token };
      expect(parseAccountLink(webLinkTo('https://monitor.example', link))).toEqual(link);
      expect(parseAccountLink(appLinkTo(link))).toEqual(link);
      expect(parseAccountLink(`https://monitor.example/app/${purpose}?utm=1#${token}`)).toEqual(
        link,
      );
    },
  );

  test('other addresses are no account link', () => {
    expect(parseAccountLink('https://monitor.example/app/transfers')).toBeNull();
    expect(parseAccountLink('https://invite.example/app/')).toBeNull();
  });

  test.each([
    ` ${token.toUpperCase()}\n`,
    `Segue o convite: https://monitor.example/app/invite#${token}. Abraço`,
    `${token.slice(0, 20)}\n${token.slice(20)}`,
  ])('the token is found in %j', pasted => expect(findPastedToken(pasted)).toBe(token));

  test('a cut token is not', () => expect(findPastedToken(token.slice(1))).toBeNull());
});

test.each([
  ['2027-01-28', 'current'],
  ['2027-01-29', 'endsInAMonth'],
  ['2027-02-20', 'endsInAMonth'],
  ['2027-02-21', 'endsInAWeek'],
  ['2027-02-28', 'endsInAWeek'],
  ['2027-03-01', 'grace'],
  ['2027-03-16', 'lapsed'],
])('on %s a subscription that ends on 28 February is %s', (today, phase) => {
  expect(subscriptionPhaseOn(today, { subscriptionEnds: '2027-02-28', suspended: false })).toBe(
    phase,
  );
});

test('grace counts down from 15 to 1', () => {
  expect(['2027-03-01', '2027-03-15'].map(today => graceDaysLeft(today, '2027-02-28'))).toEqual([
    15, 1,
  ]);
});

describe('a device out of reach of the server', () => {
  function accessAt(deviceTime, { latestSeenAt = '2027-01-06T15:00:00Z', ...organization } = {}) {
    const known = {
      organization: {
        subscriptionStatus: 'active',
        subscriptionEnds: '2027-01-06',
        suspended: false,
        ...organization,
      },
      municipality: { timeZone: 'America/Rio_Branco' },
      checkedAt: '2027-01-06T15:00:00Z',
      latestSeenAt,
    };
    return dataAccessAt(known, latestMoment(known, new Date(deviceTime))).access;
  }

  test("closes at the town's midnight on the last day of grace", () => {
    expect(accessAt('2027-01-21T23:59:59-05:00')).toBe('open');
    expect(accessAt('2027-01-22T00:00:00-05:00')).toBe('lapsedOffline');
  });

  test('stays closed when its clock is turned back', () => {
    expect(accessAt('2027-01-07T00:00:00Z', { latestSeenAt: '2027-01-23T00:00:00Z' })).toBe(
      'lapsedOffline',
    );
  });

  test('closes after 30 days, whatever the end date', () => {
    const paidUp = { subscriptionEnds: '2030-01-01' };
    expect(accessAt('2027-02-05T14:59:59Z', paidUp)).toBe('open');
    expect(accessAt('2027-02-05T15:00:00Z', paidUp)).toBe('tooLongOffline');
  });

  test("keeps the server's refusal, whatever the dates say", () => {
    expect(accessAt('2027-01-01T00:00:00Z', { subscriptionStatus: 'inactive' })).toBe('inactive');
  });
});
