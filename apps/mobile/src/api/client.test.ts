import { listSources } from '@monitor-fiscal/domain';
import { signOut } from '@monitor-fiscal/domain/accounts';
import { standIn } from '../../testing/standIn';
import { callApi } from './client';
import { connectSession, http } from './transport';

afterEach(() => {
  http.defaults.adapter = standIn.adapter;
});

test.each([listSources, signOut])(
  'a web page sent as 200 is no answer to $path',
  async endpoint => {
    http.defaults.adapter = async config => ({ config, status: 200, headers: {}, data: '<html>' });
    await expect(callApi(endpoint)).rejects.toMatchObject({ code: 'unexpected_reply' });
  },
);

test('a refusal reaches the session that made the request, and no later one', async () => {
  let token = 'first';
  const onRefusal = jest.fn();
  connectSession({ token: () => token, onRefusal });
  standIn.refuse('session_expired');

  const late = callApi(listSources);
  token = 'second';
  await expect(late).rejects.toMatchObject({ code: 'session_expired', status: 401 });
  expect(onRefusal).not.toHaveBeenCalled();

  await expect(callApi(listSources)).rejects.toMatchObject({ code: 'session_expired' });
  expect(onRefusal).toHaveBeenCalledWith('session_expired');
});

test('a release build sends nothing over plain HTTP', async () => {
  const address = jest.replaceProperty(
    require('../device/serverAddress'),
    'allowsPlainHttp',
    false,
  );
  await expect(callApi(listSources)).rejects.toMatchObject({ code: 'insecure_address' });
  expect(standIn.callsTo(listSources)).toEqual([]);
  address.restore();
});
