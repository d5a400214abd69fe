import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

/** A route handler that answers with the API's error envelope. */
export function replyWithError(status, code = 'ERROR', details = {}) {
  return () => {
    throw { status, body: { error: { code, message: code, details } } };
  };
}

/** A route handler whose reply never comes. */
export function withholdReply() {
  return new Promise(() => {});
}

/**
 * Answers the app's requests in place of the network. `routes` maps "GET /path" to a body, or to
 * a function of `{params, body}` that returns one; it can be changed later. Other paths answer 404.
 */
export function createMockServer(routes) {
  const server = { routes, requests: [], getNowMs: () => Date.now() };
  server.listRequests = route => server.requests.filter(request => request.route === route);

  new MockAdapter(axios).onAny().reply(async ({ method, url, params, data }) => {
    const request = {
      route: `${method.toUpperCase()} ${url}`,
      params,
      body: data && JSON.parse(data),
    };
    server.requests.push(request);
    const handler = server.routes[request.route] ?? replyWithError(404, 'NOT_FOUND');
    const getHeaders = () => ({ date: new Date(server.getNowMs()).toUTCString() });
    try {
      return [200, typeof handler === 'function' ? await handler(request) : handler, getHeaders()];
    } catch (error) {
      if (!error.status) {
        throw error;
      }
      return [error.status, error.body, getHeaders()];
    }
  });
  return server;
}
