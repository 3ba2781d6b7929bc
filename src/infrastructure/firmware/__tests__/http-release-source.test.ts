import { createHash } from "node:crypto";
import { once } from "node:events";
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from "node:http";
import type { AddressInfo } from "node:net";
import { createFakeFirmwareDependencies } from "@test/fakes/fake-firmware-dependencies";
import { FakeFirmwareFiles } from "@test/fakes/firmware/fake-firmware-ports";
import { createFirmwareImage } from "@test/fakes/firmware/fake-release-server";
import { loadVerifiedImage } from "@/domain/firmware/firmware-image";
import { HttpReleaseSource } from "../http-release-source";

type Responder = (response: ServerResponse) => unknown;

const image = createFirmwareImage(1000);
const record = {
  version: "1.4.2",
  url: "https://firmware.invalid/fw-1.4.2.bin",
  sizeBytes: image.length,
  sha256: createHash("sha256").update(image).digest("hex"),
  notes: "Faster EC settling",
  publishedAt: "2024-05-02T09:00:00Z",
};
const sendRecord: Responder = (response) =>
  response.end(JSON.stringify(record));

let respond: Responder;
let lastRequest: IncomingMessage;
let origin: string;
const server = createServer((request, response) => {
  lastRequest = request;
  respond(response);
});

beforeAll(async () => {
  await once(server.listen(0, "127.0.0.1"), "listening");
  origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterAll(async () => {
  server.closeAllConnections();
  await once(server.close(), "close");
});

function fetchRelease(
  responder: Responder,
  controller = new AbortController(),
) {
  respond = responder;
  const source = new HttpReleaseSource(`${origin}/latest`);
  return source.fetchLatestRelease(controller.signal);
}

it("returns the server's record", async () => {
  expect(await fetchRelease(sendRecord)).toEqual({
    ...record,
    publishedAt: Date.UTC(2024, 4, 2, 9),
  });
});

it("sends a GET with no query, cookie or credential", async () => {
  await fetchRelease(sendRecord);
  const { method, url, headers } = lastRequest;
  expect([method, url, headers.cookie, headers.authorization]).toEqual([
    "GET",
    "/latest",
    undefined,
    undefined,
  ]);
});

it.each<[string, Responder]>([
  ["status 404", (response) => sendRecord(response.writeHead(404))],
  ["status 500", (response) => sendRecord(response.writeHead(500))],
  ["HTML", (response) => response.end("<html>Sign in to Wi-Fi</html>")],
  ["an incomplete record", (response) => response.end('{"version":"1.4.2"}')],
  ["a closed socket", (response) => response.destroy()],
])("rejects on %s", async (_name, responder) => {
  await expect(fetchRelease(responder)).rejects.toBeDefined();
});

it("rejects when aborted while the server is slow", async () => {
  const controller = new AbortController();
  await expect(
    fetchRelease(() => controller.abort(), controller),
  ).rejects.toMatchObject({ name: "AbortError" });
});

it("rejects when no URL is configured", async () => {
  const source = new HttpReleaseSource("");
  await expect(
    source.fetchLatestRelease(new AbortController().signal),
  ).rejects.toThrow("EXPO_PUBLIC_FIRMWARE_RELEASE_URL");
});

// expo-file-system downloads in native code, so Node's `fetch` takes its place.
it.each<[string, Responder, object]>([
  ["an intact file", (response) => response.end(image), { status: "verified" }],
  [
    "a corrupted file",
    (response) => response.end(image.slice().reverse()),
    { failure: "verificationFailed" },
  ],
  [
    "a file that is cut off",
    (response) =>
      response
        .writeHead(200, { "Content-Length": image.length })
        .write(image.subarray(0, 500), () => response.destroy()),
    { failure: "downloadFailed" },
  ],
])(
  "checks %s against the served record",
  async (_name, responder, expected) => {
    const release = await fetchRelease(sendRecord);
    respond = responder;
    const firmwareFiles = new FakeFirmwareFiles(async (_url, { signal }) => {
      const response = await fetch(`${origin}/fw-1.4.2.bin`, { signal });
      return new Uint8Array(await response.arrayBuffer());
    });
    const result = await loadVerifiedImage({
      dependencies: { ...createFakeFirmwareDependencies(), firmwareFiles },
      release,
      isDownloaded: false,
      abortController: new AbortController(),
      onProgress: () => {},
    });
    expect(result).toMatchObject(expected);
  },
);
