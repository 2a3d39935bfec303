import { once } from 'node:events';
import { request as sendRequest, type ClientRequest, type IncomingMessage } from 'node:http';
import { onTestFinished } from 'vitest';

export interface OpenRequest {
  request: ClientRequest;
  /** Rejects when the connection closes without a response. */
  response: Promise<IncomingMessage>;
}

/** Sends a request's headers, and leaves its body to the test. */
export function openRequest(url: string, method: string, token: string, headers = {}): OpenRequest {
  const request = sendRequest(url, {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
  });
  request.flushHeaders();
  onTestFinished(() => void request.on('error', () => {}).destroy());
  return { request, response: once(request, 'response').then(([response]) => response) };
}
