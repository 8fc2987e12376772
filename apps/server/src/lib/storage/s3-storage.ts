import { createReadStream } from "node:fs";
import type { Readable } from "node:stream";
import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3";
import { SECOND_MS } from "@dfc/rules/time";
import { type ByteRange, byteSizeOf, type Content, type Storage, throwOutage } from "./storage";

export type S3Settings = {
  bucket: string;
  region: string;
  /** For any store other than Amazon's own. */
  endpoint?: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
};

const CONNECT_TIMEOUT_MS = 3 * SECOND_MS;
const IDLE_TIMEOUT_MS = 30 * SECOND_MS;
/** Each video being watched holds a socket, and the SDK's default of 50 would queue the rest. */
const MAX_SOCKETS = 1024;

export const createS3Storage = ({ bucket, ...connection }: S3Settings): Storage => {
  const client = new S3Client({
    ...connection,
    forcePathStyle: connection.endpoint !== undefined,
    // Many compatible stores reject the trailing checksums that the SDK would otherwise add.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: {
      connectionTimeout: CONNECT_TIMEOUT_MS,
      socketTimeout: IDLE_TIMEOUT_MS,
      httpAgent: { maxSockets: MAX_SOCKETS },
      httpsAgent: { maxSockets: MAX_SOCKETS },
    },
  });

  return {
    write: async (key: string, content: Content, contentType: string): Promise<void> => {
      const body = Buffer.isBuffer(content) ? content : createReadStream(content.path);
      const command = new PutObjectCommand({
        Bucket: bucket,
        Key: key,
        Body: body,
        ContentType: contentType,
        ContentLength: byteSizeOf(content),
      });
      await client.send(command).catch((error: unknown) => {
        if (!Buffer.isBuffer(body)) body.destroy();
        throwOutage(error);
      });
    },

    read: (key: string, range?: ByteRange): Promise<Readable | null> => {
      const bytes = range && `bytes=${range.start}-${range.end}`;
      return client.send(new GetObjectCommand({ Bucket: bucket, Key: key, Range: bytes })).then(
        (reply) => reply.Body as Readable,
        (error: unknown) => (error instanceof NoSuchKey ? null : throwOutage(error)),
      );
    },

    // One call a key: the batch call needs a checksum on which compatible stores disagree.
    remove: async (keys: readonly string[]): Promise<void> => {
      await Promise.all(
        keys.map((key) => client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }))),
      ).catch(throwOutage);
    },

    close: (): void => client.destroy(),
  };
};
