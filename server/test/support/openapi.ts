import { readFile } from 'node:fs/promises';
import supertest from 'supertest';
import { WebSocket } from 'ws';

const document = JSON.parse(await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Every operation of the published contract. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    ...operation,
    path,
    method,
    /** 'vendor', 'hero' or undefined. */
    securityScheme: Object.keys(operation.security[0] ?? {})[0],
  })),
);

export type Operation = (typeof OPERATIONS)[number];

export interface OperationRequest {
  token?: string;
  /** The path parameter, already URL-encoded. */
  id?: string;
  query?: object;
  headers?: Record<string, string>;
  /** An object is sent as JSON, and a string as it is. */
  body?: object | string;
  form?: Record<string, string | Buffer | undefined>;
}

export type OperationResponse = Pick<supertest.Response, 'status'> & Partial<supertest.Response>;

export function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

function sendHandshake(url: string, headers: Record<string, string>): Promise<OperationResponse> {
  return new Promise((resolve, reject) => {
    const webSocket = new WebSocket(url, { headers }).on('error', reject);
    webSocket.on('open', () => {
      resolve({ status: 101 });
      webSocket.terminate();
    });
    webSocket.on('unexpected-response', (_request, response) => {
      resolve({ status: response.resume().statusCode });
    });
  });
}

export async function sendOperation(
  server: { url: string },
  operation: Operation,
  { token, id, query = {}, body, form = {}, ...options }: OperationRequest,
): Promise<OperationResponse> {
  const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...options.headers };
  if (operation.responses[101]) {
    return sendHandshake(`${server.url}${operation.path}?${new URLSearchParams(query)}`, headers);
  }

  const agent = supertest(server.url);
  const request = agent[operation.method](operation.path.replace('{id}', id)).query(query);
  if (body !== undefined) request.type('json').send(body);
  for (const [name, value] of Object.entries(form)) {
    if (Buffer.isBuffer(value)) request.attach(name, value, 'photo.jpg');
    else if (value !== undefined) request.field(name, value);
  }
  return request.set(headers);
}

/** Calls `getValue` for one operation at a time, and returns the values by operationId. */
export async function mapOperations<Value>(
  operations: Operation[],
  getValue: (operation: Operation) => Value | Promise<Value>,
): Promise<Record<string, Value>> {
  const values = {};
  for (const operation of operations) values[operation.operationId] = await getValue(operation);
  return values;
}

export function getSuccessStatus(operation: Operation): number {
  return Math.min(...Object.keys(operation.responses).map(Number));
}
