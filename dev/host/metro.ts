import { once } from "node:events";
import http from "node:http";
import net, { type AddressInfo } from "node:net";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";

import { spawnExpo } from "./expo-cli";
import { LOOPBACK_ADDRESS, type PageServer } from "./server";

const METRO_HOSTNAME = "localhost";
const POLL_INTERVAL_MS = 200;
/** Keeps the dev host's URL the only one printed. Metro's own serves a page with no device. */
const HIDDEN_OUTPUT_LINE = /^\s*$|waiting on .*http:|react-devtools/i;

interface Metro extends PageServer {
  /** Resolves when the bundle is built, so the page loads at once. Rejects when Metro exits. */
  waitUntilReady: () => Promise<void>;
  waitForExit: () => Promise<unknown>;
}

async function findFreePort(): Promise<number> {
  const server = net.createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

function createProxy(port: number): PageServer {
  return {
    handleRequest: (request, response) => {
      const { method, url: path, headers } = request;
      const upstream = http.request({
        host: METRO_HOSTNAME,
        port,
        method,
        path,
        headers,
        agent: false,
      });
      upstream.on("response", (upstreamResponse) => {
        response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
        pipeline(upstreamResponse, response, () => upstream.destroy());
      });
      upstream.on("error", () => response.destroy());
      request.pipe(upstream);
    },
    handleUpgrade: ({ method, url, headers }, socket, head) => {
      const upstream = net.connect(port, METRO_HOSTNAME);
      const headerLines = Object.entries(headers).map(
        ([name, value]) => `${name}: ${String(value)}`,
      );
      upstream.write([`${method} ${url} HTTP/1.1`, ...headerLines, "", ""].join("\r\n"));
      upstream.write(head);
      pipeline(socket, upstream, socket, () => upstream.destroy());
    },
  };
}

function isResponding(port: number): Promise<boolean> {
  return fetch(`http://${METRO_HOSTNAME}:${port}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

async function buildBundle(port: number): Promise<void> {
  const pageUrl = `http://${METRO_HOSTNAME}:${port}/`;
  const html = await (await fetch(pageUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`Metro served a page with no script: ${html}`);
  await (await fetch(new URL(bundlePath, pageUrl))).arrayBuffer();
}

/** Starts Metro on a private port. It ends when this process exits. */
export async function startMetro(): Promise<Metro> {
  const port = await findFreePort();
  const child = spawnExpo("start", ["--localhost", "--port", String(port)]);
  const exited = once(child, "exit");
  process.on("exit", () => child.kill());
  child.stderr.pipe(process.stderr);
  createInterface(child.stdout).on("line", (line) => {
    if (!HIDDEN_OUTPUT_LINE.test(line)) console.log(line);
  });

  return {
    ...createProxy(port),
    waitUntilReady: async () => {
      while (!(await isResponding(port))) {
        const exitStatus = child.exitCode ?? child.signalCode;
        if (exitStatus !== null) throw new Error(`Metro exited with status ${exitStatus}`);
        await sleep(POLL_INTERVAL_MS);
      }
      await buildBundle(port);
    },
    waitForExit: () => exited,
  };
}
