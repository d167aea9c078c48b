import { once } from "node:events";
import http, { type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import type { Duplex } from "node:stream";

import { type WebSocket, WebSocketServer } from "ws";

import type { FakePhone } from "../fakes/phone";
import { DEVICE_SOCKET_PATH, PANEL_SOCKET_PATH } from "../rpc/protocol";
import { serveDevice } from "./device-connection";
import { serveMedia } from "./media-routes";
import { servePanel } from "./panel-connection";

export const LOOPBACK_ADDRESS = "127.0.0.1";

/** Serves the page and its bundle: Metro in development, and an exported build in tests. */
export interface PageServer {
  handleRequest: (request: IncomingMessage, response: ServerResponse) => void;
  handleUpgrade?: (request: IncomingMessage, socket: Duplex, head: Buffer) => void;
}

export interface DevHost {
  url: string;
  /** Disconnects the page that runs the app, as when the operating system kills its process. */
  terminateApp: () => void;
  close: () => Promise<void>;
}

/** Checking Host defeats DNS rebinding, and checking Origin keeps out other sites' pages. */
function isTrustedRequest({ headers, socket }: IncomingMessage): boolean {
  const trustedHosts = [LOOPBACK_ADDRESS, "localhost"].map((name) => `${name}:${socket.localPort}`);
  const { host = "", origin = `http://${host}` } = headers;
  return trustedHosts.includes(host) && origin === `http://${host}`;
}

function getPathname({ url = "/" }: IncomingMessage): string {
  return url.replace(/\?.*/, "");
}

/** Serves `phone` and the page on the loopback address. Port 0 selects a free port. */
export async function startDevHost(
  phone: FakePhone,
  pageServer: PageServer,
  port = 0,
): Promise<DevHost> {
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: 0 });
  let appSocket: WebSocket | undefined;
  const terminateApp = (): void => appSocket?.close();

  function acceptApp(socket: WebSocket): void {
    // Two instances of the app would overwrite each other's stored data.
    terminateApp();
    appSocket = socket;
    serveDevice(socket, phone);
  }

  const acceptorsByPath = new Map([
    [DEVICE_SOCKET_PATH, acceptApp],
    [PANEL_SOCKET_PATH, (socket: WebSocket): void => servePanel(socket, phone, terminateApp)],
  ]);

  const server = http.createServer((request, response) => {
    const pathname = getPathname(request);
    if (!isTrustedRequest(request)) response.writeHead(403).end("Untrusted Host or Origin header");
    else if (pathname === "/favicon.ico") response.writeHead(204).end();
    else if (pathname.startsWith("/phone/"))
      void serveMedia(phone.world, request, response, pathname);
    else pageServer.handleRequest(request, response);
  });

  server.on("upgrade", (request, socket, head) => {
    const accept = acceptorsByPath.get(getPathname(request));
    socket.on("error", () => socket.destroy());
    if (!isTrustedRequest(request)) socket.end("HTTP/1.1 403 Forbidden\r\n\r\n");
    else if (accept) socketServer.handleUpgrade(request, socket, head, accept);
    else if (pageServer.handleUpgrade) pageServer.handleUpgrade(request, socket, head);
    else socket.destroy();
  });

  await once(server.listen(port, LOOPBACK_ADDRESS), "listening");
  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    terminateApp,
    close: async () => {
      for (const socket of socketServer.clients) socket.terminate();
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
