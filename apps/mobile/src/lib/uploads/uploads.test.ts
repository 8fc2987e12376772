import {
  accept,
  cacheFile,
  compressor,
  device,
  PHOTO,
  transfer,
  UPLOAD_ROUTES,
} from "@test/fake-device";
import { callsTo, serve } from "@test/fake-server";
import { ME } from "@test/people";
import { useSession } from "@/lib/auth/session";
import { useConnection } from "@/lib/network/connection";
import { newAttachment } from "./attachment";
import { describeUploadFault } from "./faults";
import { STALL_SECONDS } from "./send";
import { releaseUploads, startUpload, useUploads } from "./uploads";

const HEAVY_CLIP = { size: 150_000_000, width: 3840, height: 2160, seconds: 40 };

const start = (file) => {
  const kind = file.seconds ? "video" : "photo";
  const source = {
    uri: cacheFile(file),
    kind,
    mimeType: file.mimeType,
    byteSize: file.size,
  } as const;
  const item = newAttachment(source, "me/drafts");
  return { item, done: startUpload(item, source), state: () => useUploads.getState()[item.id] };
};
const upload = async (file) => {
  const started = start(file);
  await started.done;
  return started;
};
const sentFiles = () => transfer.mock.calls.map(([{ file }]) => file);
const compressTo = (file) =>
  compressor.Video.compress.mockImplementation(async () => cacheFile(file));

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  serve(UPLOAD_ROUTES);
  useSession.setState({ token: "test-token", user: ME });
});
afterEach(() => jest.useRealTimers());

test.each([
  [PHOTO, PHOTO],
  [
    { ...PHOTO, width: 3000, height: 4000 },
    { width: 1920, height: 2560, format: "jpeg" },
  ],
  [
    { ...PHOTO, width: 5120, height: 2560, mimeType: "image/png" },
    { width: 2560, height: 1280, format: "png" },
  ],
])("a photo is sent within 2,560 pixels, keeping its transparency: %j", async (file, sent) => {
  const { state } = await upload(file);
  expect(state()?.phase).toBe("ready");
  expect(sentFiles()).toMatchObject([sent]);
});

test("a heavy video is compressed to 1080p, and its poster follows", async () => {
  compressTo({ size: 30_000_000, width: 1920, height: 1080, seconds: 40 });
  const { state } = await upload(HEAVY_CLIP);
  expect(compressor.Video.compress).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ maxSize: 1920 }),
  );
  expect(sentFiles()).toMatchObject([{ width: 1920 }, { isPoster: true }]);
  expect(state()?.media?.pictures).not.toBeNull();
});

test.each([
  ["sound only", { size: 600_000, seconds: 40 }],
  ["half of it", { size: 9_000_000, width: 1920, seconds: 20 }],
  ["a larger file", { ...HEAVY_CLIP, size: 160_000_000 }],
])("the original video is sent when the compressor returns %s", async (_, output) => {
  compressTo(output);
  await upload(HEAVY_CLIP);
  expect(compressor.Video.compress).toHaveBeenCalled();
  expect(sentFiles()[0]).toEqual(HEAVY_CLIP);
});

test.each(["hlg", "pq"])(
  "an HDR video (%s) is never given to the compressor",
  async (videoRange) => {
    await upload({ ...HEAVY_CLIP, videoRange });
    expect(compressor.Video.compress).not.toHaveBeenCalled();
    expect(sentFiles()[0]).toEqual({ ...HEAVY_CLIP, videoRange });
  },
);

test.each([60, 60.4])("a clip of %d s is accepted", async (seconds) => {
  const { state } = await upload({ size: 9_000_000, width: 1280, seconds });
  expect(state()?.phase).toBe("ready");
});

test.each([
  [
    { size: 9_000_000, width: 1280, seconds: 61 },
    "This video is too long. The limit is 60 seconds.",
  ],
  [
    { ...HEAVY_CLIP, size: 210_000_000, videoRange: "hlg" },
    "This video is too large. The limit is 200 MB.",
  ],
  [{ ...PHOTO, size: 20 * 1024 * 1024 + 1 }, "This photo is too large. The limit is 20 MB."],
])(
  "a file over a limit is refused with the reason, and nothing is sent: %j",
  async (file, reason) => {
    const { state } = await upload(file);
    expect(state()?.phase).toBe("unusable");
    expect(describeUploadFault(state()?.error)).toBe(reason);
    expect(callsTo("POST /media")).toEqual([]);
  },
);

test("an upload fails after its first try and three retries, under one id", async () => {
  transfer.mockRejectedValue(new Error("reset"));
  const { item, state, done } = start(PHOTO);
  await jest.advanceTimersByTimeAsync(60_000);
  await done;
  expect(state()?.phase).toBe("failed");
  expect(callsTo("POST /media").map(({ body }) => body.id)).toEqual(Array(4).fill(item.id));
});

test("a transfer that stops moving is given up and tried again", async () => {
  transfer.mockImplementationOnce(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
  );
  const { state, done } = start(PHOTO);
  await jest.advanceTimersByTimeAsync((STALL_SECONDS + 5) * 1000);
  await done;
  expect(state()?.phase).toBe("ready");
  expect(transfer).toHaveBeenCalledTimes(2);
});

test("offline, an upload waits without using its retries", async () => {
  useConnection.setState({ hasNetwork: false });
  const { state, done } = start(PHOTO);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(state()?.phase).toBe("offline");
  useConnection.setState({ hasNetwork: true });
  await done;
  expect(state()?.phase).toBe("ready");
});

test("a resumed upload that the server has already is not sent again", async () => {
  const { item, state } = await upload(PHOTO);
  serve({ "GET /me/media/:id": JSON.parse(accept({ url: `/media/${item.id}/bytes` }).body) });
  await startUpload(item);
  expect(state()?.phase).toBe("ready");
  expect(transfer).toHaveBeenCalledTimes(1);
});

test("signing out stops an upload, and keeps its file for the next sign-in", async () => {
  transfer.mockRejectedValueOnce(new Error("reset"));
  const { item, done } = start(PHOTO);
  await jest.advanceTimersByTimeAsync(500);
  useSession.setState({ token: "someone-else" });
  await jest.advanceTimersByTimeAsync(60_000);
  await done;
  expect(transfer).toHaveBeenCalledTimes(1);
  expect(device.files.has(`${device.base}/documents/uploads/${item.path}`)).toBe(true);
});

test("releasing an upload erases its files", async () => {
  const { item } = await upload({ size: 9_000_000, width: 1280, seconds: 30 });
  await releaseUploads([item]);
  expect([...device.files.keys()].filter((uri) => uri.includes("/documents/"))).toEqual([]);
});
