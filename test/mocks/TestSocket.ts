/** A WebSocket whose server side the test controls. */
export class TestSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  onerror: (() => void) | null = null;
  readonly close = jest.fn();
  readonly send = jest.fn();

  emitOpen(): void {
    this.onopen?.();
  }

  emitMessage(message: object): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  /** The default code is that of a dropped connection. */
  emitClose(code = 1006): void {
    this.onclose?.({ code });
  }
}
