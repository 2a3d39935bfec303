import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { createJsonResponse, type ResponseFormat } from '../../http/response-formats.ts';
import { cashStatementSchema, dateRangeQuerySchema } from './schemas.ts';
import { exportStops, getCashStatement, type CsvExport } from './service.ts';

const CSV_RESPONSE: ResponseFormat<CsvExport> = {
  status: 200,
  content: { 'text/csv': { schema: z.string() } },
  // On a failure `pipeline` destroys the response, so a client cannot take a part for the whole.
  async send(response, { fileName, chunks }) {
    await pipeline(chunks, response.attachment(fileName)).catch((error: NodeJS.ErrnoException) => {
      const isCancelledByClient = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!isCancelledByClient) throw error;
    });
  },
};

export const reportRoutes = [
  defineRoute({
    operationId: 'getCashStatement',
    summary: 'Get the cash statement of the stops that finished on some dates, or are open today',
    method: 'get',
    path: '/reports/cod',
    auth: 'vendor',
    query: dateRangeQuerySchema,
    response: createJsonResponse(cashStatementSchema),
    handle: (context, { caller, query }) => getCashStatement(context, caller.vendorId, query),
  }),
  defineRoute({
    operationId: 'exportStops',
    summary: 'Download the stops of a cash statement as CSV',
    method: 'get',
    path: '/reports/stops.csv',
    auth: 'vendor',
    query: dateRangeQuerySchema,
    response: CSV_RESPONSE,
    handle: (context, { caller, query }) => exportStops(context, caller.vendorId, query),
  }),
];
