import type { RequestListener } from 'node:http';

/** Lets the browser preview, which has another origin, call the API. A phone needs no CORS. */
export function addCors(listener: RequestListener): RequestListener {
  return (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Expose-Headers', '*');
    if (request.method !== 'OPTIONS') {
      listener(request, response);
      return;
    }
    response.writeHead(204, {
      'Access-Control-Allow-Methods': '*',
      // The wildcard does not cover Authorization.
      'Access-Control-Allow-Headers': '*, Authorization',
      'Access-Control-Max-Age': 7200,
    });
    response.end();
  };
}
