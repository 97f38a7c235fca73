/** @jest-environment node */
import axios, { AxiosError } from 'axios';
import { createServer } from 'node:http';
import { createApiClient } from './api-client';
import { ApiError, getRefusalCode } from './api-error';

const noteId = '11111111-1111-4111-8111-111111111111';
let server;

async function startServer(status, responseBody) {
  const requests = [];
  server = createServer(async (request, response) => {
    const body = Buffer.concat(await request.toArray());
    requests.push({ method: request.method, url: request.url, headers: request.headers, body });
    response.writeHead(status, { connection: 'close' }).end(JSON.stringify(responseBody));
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const onUnauthenticated = jest.fn();
  const api = createApiClient({ baseUrl, getSessionToken: () => 'token', onUnauthenticated });
  return { api, requests, onUnauthenticated };
}

// The shared Jest set-up scripts the adapter; these tests need real requests to their own server.
beforeEach(() => {
  axios.defaults.adapter = 'http';
});

afterEach(() => {
  server?.close();
  jest.restoreAllMocks();
});

it('sends audio as bytes with the path, query and token of its route', async () => {
  const { api, requests } = await startServer(200, { byteCount: 7 });

  const response = await api.request('uploadAudioPart', {
    params: { noteId },
    query: { byteOffset: 5 },
    body: Uint8Array.of(8, 9).buffer,
  });

  expect(response).toEqual({ byteCount: 7 });
  expect(requests[0]).toMatchObject({
    method: 'POST',
    url: `/notes/${noteId}/audio?byteOffset=5`,
    headers: { authorization: 'Bearer token', 'content-type': 'application/octet-stream' },
    body: Buffer.of(8, 9),
  });
});

it('sends no content type without a body', async () => {
  const { api, requests } = await startServer(204);

  await api.request('signOut');

  expect(requests[0].headers['content-type']).toBeUndefined();
});

it("rejects with the server's error code and byte count", async () => {
  const { api } = await startServer(409, {
    code: 'byte_count_mismatch',
    message: '',
    byteCount: 3,
  });

  const request = api.request('transcribeNote', { params: { noteId }, body: { byteCount: 9 } });

  await expect(request).rejects.toMatchObject({ code: 'byte_count_mismatch', byteCount: 3 });
});

it.each([200, 403, 401])("does not take a captive portal's %i for an answer", async status => {
  const { api, onUnauthenticated } = await startServer(status, '<html>Log in</html>');

  const request = api.request('deleteNote', { params: { noteId } });

  await expect(request).rejects.toMatchObject({ code: 'invalid_response' });
  expect(onUnauthenticated).not.toHaveBeenCalled();
});

it('rejects a response that does not match its schema', async () => {
  const { api } = await startServer(200, { status: 'unknown' });

  await expect(api.request('getHealth')).rejects.toMatchObject({ code: 'invalid_response' });
});

it('reports the token that a 401 rejected', async () => {
  const { api, onUnauthenticated } = await startServer(401, {
    code: 'unauthenticated',
    message: '',
  });

  await expect(api.request('getAccount')).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(onUnauthenticated).toHaveBeenCalledWith('token');
});

it('reports a refused connection as offline', async () => {
  const { api } = await startServer(204);
  await new Promise(resolve => server.close(resolve));

  await expect(api.request('signOut')).rejects.toMatchObject({ code: 'offline' });
});

it('reports a request that exceeds 30 s as a timeout', async () => {
  const adapter = jest.fn().mockRejectedValue(new AxiosError('', AxiosError.ETIMEDOUT));
  jest.replaceProperty(axios.defaults, 'adapter', adapter);

  const request = createApiClient({ baseUrl: '' }).request('getHealth');

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
  expect(adapter.mock.calls[0][0].timeout).toBe(30_000);
});

it.each(['offline', 'timeout', 'unauthenticated', 'rate_limited', 'internal_error'])(
  'does not treat %s as a permanent refusal',
  code => {
    expect(getRefusalCode(new ApiError(code))).toBeNull();
  },
);
