import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";

export interface StaticServer {
  readonly url: string;
  close(): void;
}

/** Serves `directory` as a single-page app on a free loopback port. */
export async function startStaticServer(directory: string): Promise<StaticServer> {
  const server = createServer(sirv(directory, { single: true, etag: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
