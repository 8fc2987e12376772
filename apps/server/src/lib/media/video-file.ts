import { closeSync, openSync, writeSync } from "node:fs";
import { StreamTarget, type StreamTargetChunk, type Target } from "mediabunny";

/**
 * Lets `produce` write a file, from a worker. On a full disk mediabunny's own file target takes a
 * partial write for a whole one, and keeps the file open, so that its space never comes back.
 */
export const writeVideoFile = async (
  path: string,
  chunkSize: number,
  produce: (target: Target) => Promise<void>,
): Promise<void> => {
  const file = openSync(path, "w");
  const failures: unknown[] = [];
  const write = ({ data, position }: StreamTargetChunk): void => {
    try {
      for (let done = 0; done < data.length; )
        done += writeSync(file, data, done, data.length - done, position + done);
    } catch (error) {
      failures.push(error);
    }
  };
  await produce(
    new StreamTarget(new WritableStream({ write }), { chunked: true, chunkSize }),
  ).finally(() => closeSync(file));
  if (failures.length > 0) throw failures[0];
};
