import type { BrowserContext, Route, WebSocketRoute } from '@playwright/test';

import { API_URL, BUNDLED_API_URL, PREVIEW_URL } from './settings.ts';

/** A method and a path without its query, such as `'GET /batches'` or `/^PUT \/batches\//`. */
export type RequestPattern = string | RegExp;

/** Controls the network between the app and the API. */
export class Network {
  private isOffline = false;
  private readonly sockets = new Set<WebSocketRoute>();

  private constructor(private readonly context: BrowserContext) {}

  static async attach(context: BrowserContext): Promise<Network> {
    const network = new Network(context);
    await context.routeWebSocket(/\/ws\b/, (socket) => network.forwardSocket(socket));
    return network;
  }

  /** The app can still be relaunched, as on a phone, where its code and assets are installed. */
  async goOffline(): Promise<void> {
    this.isOffline = true;
    await this.context.route(`${PREVIEW_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.context.setOffline(true);
    await this.closeSockets();
  }

  async goOnline(): Promise<void> {
    this.isOffline = false;
    await this.context.setOffline(false);
  }

  /** Chromium's offline mode leaves an open WebSocket connected. */
  async closeSockets(): Promise<void> {
    await Promise.all([...this.sockets].map((socket) => socket.close()));
    this.sockets.clear();
  }

  /** Leaves matching requests unanswered, for a loading state. */
  async holdRequests(pattern: RequestPattern): Promise<void> {
    await this.interceptRequests(pattern, async () => {});
  }

  /** Answers matching requests with a problem document. */
  async failRequests(
    pattern: RequestPattern,
    problem: { status: number; code: string } = { status: 500, code: 'internal_error' },
  ): Promise<void> {
    await this.interceptRequests(pattern, (route) =>
      route.fulfill({
        status: problem.status,
        contentType: 'application/problem+json',
        json: problem,
      }),
    );
  }

  /** Answers matching requests with an empty list, for data that all tests share. */
  async returnEmptyList(pattern: RequestPattern): Promise<void> {
    await this.interceptRequests(pattern, (route) => route.fulfill({ json: { items: [] } }));
  }

  /** Lets the server apply matching requests, then discards its responses. */
  async dropResponses(pattern: RequestPattern): Promise<void> {
    await this.interceptRequests(pattern, async (route) => {
      await route.fetch({ url: route.request().url().replace(BUNDLED_API_URL, API_URL) });
      await route.abort('connectionreset');
    });
  }

  /** Ends every interception above. */
  async restoreRequests(): Promise<void> {
    await this.context.unroute(`${BUNDLED_API_URL}/**`);
  }

  private async interceptRequests(
    pattern: RequestPattern,
    handleRoute: (route: Route) => Promise<void>,
  ): Promise<void> {
    await this.context.route(`${BUNDLED_API_URL}/**`, (route, request) => {
      const requestLine = `${request.method()} ${new URL(request.url()).pathname}`;
      const isMatch =
        typeof pattern === 'string' ? pattern === requestLine : pattern.test(requestLine);
      return isMatch ? handleRoute(route) : route.fallback();
    });
  }

  private async forwardSocket(socket: WebSocketRoute): Promise<void> {
    if (this.isOffline) return socket.close();
    this.sockets.add(socket);
    socket.connectToServer();
  }
}
