import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '../../src/services/api/httpClient';

const mockApi = new MockAdapter(httpClient);

test('a server error keeps its status, code and fields', async () => {
  mockApi.onGet('/orders').reply(422, { code: 'invalid', fields: { name: 'missing' } });

  await expect(httpClient.get('/orders')).rejects.toMatchObject({
    status: 422,
    code: 'invalid',
    fields: { name: 'missing' },
  });
});

test('an error page from a proxy has code unexpected_response', async () => {
  mockApi.onGet('/orders').reply(502, '<html>Bad Gateway</html>');

  await expect(httpClient.get('/orders')).rejects.toMatchObject({ code: 'unexpected_response' });
});

test('a timeout has code timeout', async () => {
  mockApi.onGet('/orders').timeout();

  await expect(httpClient.get('/orders')).rejects.toMatchObject({ status: null, code: 'timeout' });
});

test('an unreachable server has code network', async () => {
  mockApi.onGet('/orders').networkError();

  await expect(httpClient.get('/orders')).rejects.toMatchObject({ status: null, code: 'network' });
});
