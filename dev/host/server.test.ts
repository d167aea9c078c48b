import { once } from "node:events";
import http from "node:http";

import { expect, onTestFinished, test } from "vitest";
import { WebSocket } from "ws";

import { createTemporaryDirectory } from "../../test/test-phone";
import { createFakePhone } from "../fakes/phone";
import { generateImage } from "../fakes/pictures/generate-image";
import { DEVICE_SOCKET_PATH } from "../rpc/protocol";
import { startDevHost } from "./server";

async function startTestHost() {
  const phone = await createFakePhone({
    os: "android",
    stateDirectory: createTemporaryDirectory(),
  });
  phone.controls.setAccess("full");
  const host = await startDevHost(phone, { handleRequest: (_, response) => response.end("page") });
  onTestFinished(host.close);
  return { ...phone, url: host.url };
}

test.each([{ Host: "other.invalid" }, { Origin: "http://other.invalid" }])(
  "a request with %o is refused",
  async (headers) => {
    const { url } = await startTestHost();

    const [response] = await once(http.get(url, { headers }), "response");

    expect(response.resume().statusCode).toBe(403);
  },
);

test("a socket from another origin is refused", async () => {
  const { url } = await startTestHost();

  const socket = new WebSocket(url + DEVICE_SOCKET_PATH, { origin: "http://other.invalid" });

  await expect(once(socket, "open")).rejects.toThrow("403");
});

test("a path outside the served directories returns no content", async () => {
  const { url } = await startTestHost();

  const response = await fetch(`${url}/phone/app/..%2Fsettings.json`);

  expect(await response.text()).toBe("");
});

test("a truncated photo is served as an empty body", async () => {
  const { url, controls } = await startTestHost();
  const jpeg = await generateImage({ seed: "truncated" });
  const asset = await controls.addAsset({ bytes: jpeg.subarray(0, jpeg.length / 2) });

  const response = await fetch(url + asset.uri);

  expect([response.status, await response.text()]).toEqual([200, ""]);
});

test("a video is served in ranges", async () => {
  const { url, controls } = await startTestHost();
  const asset = await controls.addAsset({ filename: "#1.mp4", bytes: Buffer.from("0123456789") });

  const response = await fetch(url + asset.uri, { headers: { Range: "bytes=2-4" } });

  expect([response.status, await response.text()]).toEqual([206, "234"]);
});

test("a thumbnail stays under app/ until the caches are cleared", async () => {
  const { url, controls, device } = await startTestHost();
  await fetch(url + (await device.thumbnails.getThumbnailUri(await controls.addAsset())));
  expect(controls.listAppFiles()).toHaveLength(1);

  await device.thumbnails.clearCaches();

  expect(controls.listAppFiles()).toEqual([]);
});
