import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiParameters,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { ERROR_CATALOGUE, type ErrorCode } from '../errors.ts';
import { SOCKET_PATHS } from '../realtime/openapi.ts';
import { DEFAULT_BODY_FORMAT } from './body-formats.ts';
import type { Route } from './define-route.ts';
import { PROBLEM_CONTENT_TYPE, problemSchema } from './problem.ts';

type Contract = Route['contract'];

function listErrorCodes({ auth, params, query, body, errors = [] }: Contract): ErrorCode[] {
  const codes = new Set<ErrorCode>([...errors, 'internal_error', 'database_unavailable']);
  if (auth !== 'none') codes.add('unauthorized');
  if (params || query || body) codes.add('validation_failed');
  if (body) codes.add('payload_too_large');
  return [...codes];
}

function describeResponses(contract: Contract): ZodOpenApiResponsesObject {
  const { status, content } = contract.response;
  const responses: ZodOpenApiResponsesObject = { [status]: { description: 'Success', content } };
  const codes = listErrorCodes(contract);
  for (const errorStatus of new Set(codes.map((code) => ERROR_CATALOGUE[code].status))) {
    responses[`${errorStatus}`] = {
      description: codes.filter((code) => ERROR_CATALOGUE[code].status === errorStatus).join(', '),
      content: { [PROBLEM_CONTENT_TYPE]: { schema: problemSchema } },
    };
  }
  return responses;
}

function describeParameters({ params, query, headers }: Contract): ZodOpenApiParameters {
  const schemasByLocation = Object.entries({ path: params, query, header: headers });
  return Object.fromEntries(schemasByLocation.filter(([, schema]) => schema));
}

function describeOperation(contract: Contract): ZodOpenApiOperationObject {
  const { operationId, summary, auth, body, bodyFormat = DEFAULT_BODY_FORMAT } = contract;
  return {
    operationId,
    summary,
    security: auth === 'none' ? [] : [{ [auth]: [] }],
    requestParams: describeParameters(contract),
    requestBody: body && {
      required: true,
      content: { [bodyFormat.contentType]: { schema: body } },
    },
    responses: describeResponses(contract),
  };
}

export function createOpenApiDocument(routes: readonly Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const { contract } of routes) {
    const path = contract.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [contract.method]: describeOperation(contract) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Soma API', version: '1.0.0', description: 'Amounts are in Ghana cedis.' },
    components: {
      securitySchemes: {
        vendor: { type: 'http', scheme: 'bearer' },
        hero: { type: 'http', scheme: 'bearer' },
      },
    },
    paths: { ...paths, ...SOCKET_PATHS },
  });
}
