import type { Page } from "@playwright/test";

import { LOOPBACK_ADDRESS } from "../../dev/host/server";

/** Returns a live list of console errors, uncaught errors and requests that leave loopback. */
export function recordPageProblems(page: Page): string[] {
  const problems: string[] = [];

  function checkUrl(url: string): void {
    // data: and blob: URLs have no hostname.
    const { hostname } = new URL(url);
    if (hostname !== "" && hostname !== LOOPBACK_ADDRESS) problems.push(`External request: ${url}`);
  }

  page.on("console", (message) => {
    if (message.type() === "error") problems.push(`Console error: ${message.text()}`);
  });
  page.on("pageerror", (error) => problems.push(`Page error: ${error.stack || error.message}`));
  page.on("websocket", (socket) => checkUrl(socket.url()));
  page.context().on("request", (request) => checkUrl(request.url()));
  return problems;
}
