function formatRecord({ msg: message, req: request, res: response, responseTime, err: error }) {
  if (response) return `${request.method} ${request.path} ${response.status} ${responseTime} ms`;
  return error ? `${message}\n${error.stack}` : message;
}

/** A pino destination that prints one readable line for each record. */
export const consoleLog = {
  write(line) {
    const record = JSON.parse(line);
    if (record.req?.method !== "OPTIONS") console.log(formatRecord(record));
  },
};
