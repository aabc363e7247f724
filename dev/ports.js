import { once } from "node:events";
import net from "node:net";

/** Listens on `port` for a moment and returns it; 0 picks a free port. Rejects if it is taken. */
export async function probePort(port = 0) {
  const server = net.createServer().listen(port);
  await once(server, "listening");
  const freePort = server.address().port;
  await once(server.close(), "close");
  return freePort;
}
