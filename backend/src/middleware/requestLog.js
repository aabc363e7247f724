import { pinoHttp } from "pino-http";
import { serializeError } from "../config/logger.js";

/** Logs method, path, status and duration. Headers, queries and bodies can hold user data. */
export function logRequests(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request) => ({
        id: request.id,
        method: request.method,
        path: request.originalUrl.split("?")[0],
      }),
      res: (response) => ({ status: response.statusCode }),
      err: serializeError,
    },
  });
}
