import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import type { VendorSession } from '../modules/auth/service.ts';
import type { Vendor } from '../modules/vendors/schemas.ts';

/** A client this far behind is disconnected. It refetches when it reconnects. */
const MAX_BUFFERED_BYTE_COUNT = 1024 * 1024;

export type VendorAccess = Pick<Vendor, 'approvalStatus' | 'cityId'>;

/** One connection of a vendor's app, from its authentication until it closes. */
export class Subscriber {
  readonly session: VendorSession;
  /** Null while the account has no profile. */
  access: VendorAccess | null = null;

  private readonly socket: Duplex;
  /** Null until the handshake completes. */
  private webSocket: WebSocket | null = null;
  private readonly pendingMessages: Buffer[] = [];
  private isAwaitingPong = false;

  constructor(session: VendorSession, socket: Duplex) {
    this.session = session;
    this.socket = socket;
  }

  attach(webSocket: WebSocket): void {
    this.webSocket = webSocket;
    webSocket.on('pong', () => {
      this.isAwaitingPong = false;
    });
    // ws closes the connection after a protocol error; an event without a listener would throw.
    webSocket.on('error', () => {});
  }

  canSeeHeroesOf(cityId: string): boolean {
    return this.access?.approvalStatus === 'approved' && this.access.cityId === cityId;
  }

  /** A message before the handshake is dropped, since a client refetches when its socket opens. */
  enqueue(message: Buffer): void {
    if (this.webSocket) this.pendingMessages.push(message);
  }

  /** Sends the pending messages as text frames, in one write. */
  flush(): void {
    if (!this.webSocket) return;
    if (this.webSocket.bufferedAmount > MAX_BUFFERED_BYTE_COUNT) {
      this.socket.destroy();
      return;
    }
    this.socket.cork();
    for (const message of this.pendingMessages.splice(0)) {
      this.webSocket.send(message, { binary: false });
    }
    this.socket.uncork();
  }

  /** Disconnects a client that did not answer the previous ping. */
  ping(): void {
    if (this.isAwaitingPong) {
      this.socket.destroy();
    } else if (this.webSocket) {
      this.isAwaitingPong = true;
      this.webSocket.ping();
    }
  }

  close(code: number): void {
    if (this.webSocket) this.webSocket.close(code);
    else this.socket.destroy();
  }
}
