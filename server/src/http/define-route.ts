import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { AppDependencies } from '../dependencies.ts';
import type { ErrorCode } from '../errors.ts';
import { parseInput } from '../validation.ts';
import { AUTHENTICATORS, type AuthKind, type CallerByAuthKind } from './authentication.ts';
import { DEFAULT_BODY_FORMAT, readBody, type BodyFormat } from './body-formats.ts';
import type { ResponseFormat } from './response-formats.ts';

interface RouteInput<Kind extends AuthKind, Params, Query, Headers, Body> {
  caller: CallerByAuthKind[Kind];
  /** The client's, as the trusted proxies report it. */
  ipAddress: string | undefined;
  params: Params;
  query: Query;
  headers: Headers;
  body: Body;
}

interface RouteContract<Kind extends AuthKind, Params, Query, Headers, Body, Result> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'delete';
  /** In Express syntax: `/batches/:id`. */
  path: string;
  auth: Kind;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  headers?: z.ZodType<Headers>;
  body?: z.ZodType<Body>;
  bodyFormat?: BodyFormat;
  response: ResponseFormat<Result>;
  /** The handler's own errors. Authentication, validation and server errors are implied. */
  errors?: ErrorCode[];
}

export interface Route {
  contract: RouteContract<AuthKind, unknown, unknown, unknown, unknown, unknown>;
  handleRequest(dependencies: AppDependencies, request: Request, response: Response): Promise<void>;
}

/** A part of the request that the route declares no schema for reaches the handler as undefined. */
function parseDeclaredInput<Output>(schema: z.ZodType<Output> | undefined, input: unknown): Output {
  return (schema && parseInput(schema, input)) as Output;
}

/** Node lower-cases header names, and the schema spells them as the OpenAPI document does. */
function readDeclaredHeaders(schema: z.ZodType | undefined, request: Request): object {
  const names = schema && 'shape' in schema ? Object.keys(schema.shape as object) : [];
  return Object.fromEntries(names.map((name) => [name, request.get(name)]));
}

/** One declaration gives a route its validation, its handler's types and its OpenAPI operation. */
export function defineRoute<
  Kind extends AuthKind,
  Result,
  Params = undefined,
  Query = undefined,
  Headers = undefined,
  Body = undefined,
>(
  definition: RouteContract<Kind, Params, Query, Headers, Body, Result> & {
    handle: (
      dependencies: AppDependencies,
      input: RouteInput<Kind, Params, Query, Headers, Body>,
    ) => Promise<NoInfer<Result>>;
  },
): Route {
  const { handle, ...contract } = definition;
  const { auth, params, query, headers, body, bodyFormat = DEFAULT_BODY_FORMAT } = contract;

  return {
    contract,
    async handleRequest(dependencies, request, response) {
      // Authentication comes first, so that an anonymous client cannot make the server read a
      // large body.
      const caller = await AUTHENTICATORS[auth](dependencies, request);
      const result = await handle(dependencies, {
        caller,
        ipAddress: request.ip,
        params: parseDeclaredInput(params, request.params),
        query: parseDeclaredInput(query, request.query),
        headers: parseDeclaredInput(headers, readDeclaredHeaders(headers, request)),
        body: parseDeclaredInput(body, body && (await readBody(bodyFormat, request, response))),
      });
      response.status(contract.response.status).set('Cache-Control', 'no-store');
      await contract.response.send(response, result);
    },
  };
}
