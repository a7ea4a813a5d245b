import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

export interface LocalServer {
  origin: string;
  close(): void;
}

/** Serves the exported browser build. */
export const exportedApp = (): RequestListener => sirv("dev/dist", { etag: true });

/** Listens on a free loopback port. */
export async function serve(listener: RequestListener): Promise<LocalServer> {
  const server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
