import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** With `delay_request` the phone sees a failure, and the request arrives at `deliverDelayed`. */
export type Fault = 'none' | 'drop_request' | 'drop_response' | 'repeat_request' | 'delay_request';

type ReleaseRequest = (fault: Fault) => void;

const FORWARDED_HEADERS = ['authorization', 'content-type', 'idempotency-key'];

/** A loopback proxy between one phone and the server. */
export class FaultyNetwork {
  /** Takes a request line such as `POST /batches`. */
  chooseFault: (requestLine: string) => Fault | Promise<Fault> = () => 'none';
  readonly requestLines: string[] = [];
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];
  private readonly server = createServer((request, response) => {
    this.forwardRequest(request, response).catch(() => response.destroy());
  });

  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  stop(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  /** Applies `fault` to the next request whose line matches `pattern`. */
  failOnce(pattern: RegExp, fault: Fault): void {
    this.interceptOnce(pattern, () => fault);
  }

  /** Holds back the next request whose line matches `pattern`. Resolves once it has been sent. */
  holdOnce(pattern: RegExp): Promise<ReleaseRequest> {
    return new Promise((resolve) => {
      this.interceptOnce(pattern, () => new Promise<Fault>((release) => resolve(release)));
    });
  }

  private interceptOnce(pattern: RegExp, getFault: () => Fault | Promise<Fault>): void {
    const previousChoice = this.chooseFault;
    this.chooseFault = (requestLine) => {
      if (!pattern.test(requestLine)) return previousChoice(requestLine);
      this.chooseFault = previousChoice;
      return getFault();
    };
  }

  async deliverDelayed(): Promise<void> {
    for (const sendUpstream of this.delayedRequests.splice(0)) await sendUpstream();
  }

  private async forwardRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const body = (await text(request)) || undefined;
    const headers = Object.entries(request.headers).filter(([name]) =>
      FORWARDED_HEADERS.includes(name),
    );
    async function sendUpstream(): Promise<{ status: number; responseText: string }> {
      const init = { method: request.method, headers: headers as [string, string][], body };
      const upstream = await fetch(`${process.env.SYNC_TEST_API_URL}${request.url}`, init);
      return { status: upstream.status, responseText: await upstream.text() };
    }

    const requestLine = `${request.method} ${request.url}`;
    this.requestLines.push(requestLine);
    const fault = await this.chooseFault(requestLine);
    if (fault === 'delay_request') this.delayedRequests.push(sendUpstream);
    if (fault === 'delay_request' || fault === 'drop_request') return void response.destroy();
    if (fault === 'repeat_request') await sendUpstream();
    const { status, responseText } = await sendUpstream();
    if (fault === 'drop_response') response.destroy();
    else response.writeHead(status, { Connection: 'close' }).end(responseText);
  }
}
