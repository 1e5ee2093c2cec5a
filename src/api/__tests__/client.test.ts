import { AxiosError } from 'axios';
import { createFakeApi } from '../../../test/fakes/fakeApi';
import { createApiClient } from '../client';

it.each([
  [404, 'not_found'],
  [422, 'invalid'],
  [429, 'failed'],
  [502, 'failed'],
  [504, 'timeout'],
])('reports status %i as %s', async (status, kind) => {
  const api = createFakeApi();
  api.failWith('/recalls', status);

  await expect(api.client.get('/recalls')).rejects.toMatchObject({ kind });
});

it('reports a silent connection as a timeout', async () => {
  const api = createFakeApi();
  api.failWithTimeout('/recalls');

  await expect(api.client.get('/recalls')).rejects.toMatchObject({ kind: 'timeout' });
});

it.each(['<html>Sign in to Wi-Fi</html>', null])(
  'rejects the body %j with status 200',
  async (body) => {
    const api = createFakeApi();
    api.respondWith('/recalls', body);

    await expect(api.client.get('/recalls')).rejects.toMatchObject({ kind: 'unreachable' });
  },
);

it("does not take a proxy's 404 page for an unsupported vehicle", async () => {
  const client = createApiClient('http://api.test', (config) =>
    Promise.reject(
      new AxiosError('Not found', 'ERR_BAD_REQUEST', config, null, { status: 404, data: '<html>' }),
    ),
  );

  await expect(client.get('/vin/1')).rejects.toMatchObject({ kind: 'failed' });
});
