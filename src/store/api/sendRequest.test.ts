import { once } from 'node:events';
import { createServer } from 'node:http';

import axios, { CanceledError } from 'axios';

import { isTransientError } from './apiError';
import { REQUEST_TIMEOUT_MS, sendRequest } from './sendRequest';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function sendToServer(status: number, createBody: (request) => string) {
  const server = createServer((request, response) => {
    response.writeHead(status, { Connection: 'close' }).end(createBody(request));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const apiUrl = `http://127.0.0.1:${server.address().port}`;
  return sendRequest({ apiUrl, token: 'token-1' }, { url: '/vendor' }).finally(() =>
    server.close(),
  );
}

describe('sendRequest', () => {
  it('sends the token as a bearer header', async () => {
    const { data } = await sendToServer(200, ({ headers }) => JSON.stringify(headers));

    expect(data.authorization).toBe('Bearer token-1');
  });

  it('returns the code of a problem', async () => {
    const { error } = await sendToServer(404, () => '{"code":"profile_missing"}');

    expect(error).toMatchObject({ status: 404, code: 'profile_missing' });
  });

  it('treats the page of a captive portal as a network error', async () => {
    const { error } = await sendToServer(200, () => '<html>Buy a data bundle</html>');

    expect(error.code).toBe('network_error');
  });

  it('treats the error page of a proxy as transient', async () => {
    const { error } = await sendToServer(404, () => '<html>No upstream</html>');

    expect(isTransientError(error)).toBe(true);
  });

  it("gives a proxy's 413 the code payload_too_large", async () => {
    const { error } = await sendToServer(413, () => '<html>Too large</html>');

    expect(error.code).toBe('payload_too_large');
  });
});

describe('the request timeout', () => {
  function startUnansweredRequest() {
    jest.useFakeTimers();
    const request = jest
      .spyOn(axios, 'request')
      .mockImplementation(
        ({ signal }) =>
          new Promise((_resolve, reject) =>
            signal.addEventListener('abort', () => reject(new CanceledError())),
          ),
      );
    const result = sendRequest(
      { apiUrl: 'http://localhost', token: null },
      { url: '/batches', method: 'POST' },
    );
    return { result, config: request.mock.calls[0][0] };
  }

  it('ends a request after 15 s without progress', async () => {
    const { result } = startUnansweredRequest();

    jest.advanceTimersByTime(15_000);

    expect((await result).error.code).toBe('timeout');
  });

  it('starts again whenever the upload makes progress', () => {
    const { config } = startUnansweredRequest();

    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
    config.onUploadProgress({});
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);

    expect(config.signal.aborted).toBe(false);
  });
});
