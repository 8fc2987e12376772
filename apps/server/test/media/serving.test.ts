import { describe, expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { download, uploadVideo } from "#test/media";
import { S3_SETTINGS } from "./s3";

describe.each([["a folder", {}], ...(S3_SETTINGS ? [["S3", S3_SETTINGS]] : [])])(
  "files kept in %s",
  (_name, settings) => {
    const community = sharedCommunity(settings);
    const aVideo = async () => {
      const { url } = await uploadVideo(await community.join());
      const get = (headers = {}, method = "GET") => download(community, url, { headers, method });
      return { get, whole: await get() };
    };

    test("ranges answer 206 with the right bytes", async () => {
      const { get, whole } = await aVideo();
      const size = whole.bytes.length;
      for (const [range, start, end] of [
        ["0-1", 0, 1],
        ["0-", 0, size - 1],
        ["100-", 100, size - 1],
        ["-50", size - 50, size - 1],
        ["-99999999", 0, size - 1],
        ["10-99999999", 10, size - 1],
      ]) {
        const part = await get({ range: `bytes=${range}` });
        expect(part.status).toBe(206);
        expect(part.headers["content-range"]).toBe(`bytes ${start}-${end}/${size}`);
        expect(part.bytes).toEqual(whole.bytes.subarray(start, end + 1));
      }
    });

    test("a range past the end answers 416, and one that makes no sense is ignored", async () => {
      const { get, whole } = await aVideo();
      const size = whole.bytes.length;
      for (const range of [`bytes=${size}-`, "bytes=-0"]) {
        const headers = { "content-range": `bytes */${size}` };
        expect(await get({ range })).toMatchObject({ status: 416, headers });
      }
      for (const range of ["bytes=9-1", "bytes=-", "bytes=0-1,5-6", "pages=1-2"]) {
        expect(await get({ range })).toMatchObject({ status: 200, bytes: whole.bytes });
      }
    });

    test("HEAD and conditional requests send no body", async () => {
      const { get, whole } = await aVideo();
      const { etag } = whole.headers;
      expect((await get({}, "HEAD")).headers).toMatchObject({
        etag,
        "content-length": String(whole.bytes.length),
        "content-type": "video/mp4",
        "accept-ranges": "bytes",
        "cache-control": "private, no-cache",
      });
      expect((await get({ "if-none-match": etag })).status).toBe(304);
      expect((await get({ range: "bytes=0-1", "if-range": etag })).status).toBe(206);
      expect((await get({ range: "bytes=0-1", "if-range": '"other"' })).status).toBe(200);
    });
  },
);
