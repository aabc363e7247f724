import { AxiosError } from "axios";
import { api } from "../../src/services/api";

/** A handler that answers with an error `status` and a `{ code, message }` body. */
export function failWith(status, body) {
  return ({ config }) => {
    throw new AxiosError("Request failed", "ERR_BAD_RESPONSE", config, null, {
      status,
      data: body,
    });
  };
}

/** A handler for a server that can't be reached. */
export function failWithNetworkError({ config }) {
  throw new AxiosError("Network Error", "ERR_NETWORK", config);
}

/**
 * Answers the app's requests from `handlers`, such as `{ "GET /me": body }`. A handler is a response
 * body or a function of `{ body, params }` that returns one; a test may replace it at any time.
 * Any other request gets a 404.
 */
export function installFakeApi(handlers) {
  const requests = [];

  api.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, config };
    requests.push(request);

    const handler =
      handlers[route] ?? failWith(404, { code: "not_found", message: `No handler for ${route}` });
    const data = typeof handler === "function" ? await handler(request) : handler;
    return { status: 200, data, config, headers: {} };
  };

  return {
    handlers,
    getRequests: (route) => requests.filter((request) => request.route === route),
  };
}
