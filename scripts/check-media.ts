// Uploads every file of a folder to a real server, and checks what is stored and served.
import { execFileSync, spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";
import type { MediaView } from "@dfc/server/domains/media/views";
import sharp from "sharp";
import { type Member, type ScratchServer, startScratchServer } from "./lib/scratch-server";

type Expected = Pick<MediaView, "kind" | "width" | "height" | "durationSec"> & { file: string };

const MANIFEST = "manifest.json";
const SHAPE_TOLERANCE = 0.02;
const REVEALING_TAGS = ["*GPS*", "*Location*", "Make", "Model", "*SerialNumber*", "*Android*"];

const exitWith = (message: string): never => {
  console.error(message);
  process.exit(2);
};

const revealingTagsIn = (paths: string[]): string[] => {
  const options = ["-json", "-ee", "-m", ...REVEALING_TAGS.map((tag) => `-${tag}`)];
  const files: object[] = JSON.parse(
    String(execFileSync("exiftool", ["-q", ...options, ...paths])),
  );
  return [...new Set(files.flatMap(Object.keys))].filter((tag) => tag !== "SourceFile");
};

const manifestFaults = (item: MediaView, expected: Expected): string[] => {
  const faults = (["kind", "width", "height"] as const)
    .filter((field) => item[field] !== expected[field])
    .map((field) => `${field} is ${item[field]}, not ${expected[field]}`);
  if (Math.abs((item.durationSec ?? 0) - (expected.durationSec ?? 0)) > 1) {
    faults.push(`it lasts ${item.durationSec} s, not ${expected.durationSec}`);
  }
  return faults;
};

const pictureFaults = async (server: ScratchServer, item: MediaView): Promise<string[]> => {
  if (!item.pictures) return [];
  const { width, height } = await sharp(await server.download(item.pictures.large)).metadata();
  const isSameShape = Math.abs(width / height / (item.width / item.height) - 1) < SHAPE_TOLERANCE;
  return isSameShape ? [] : [`its picture is ${width}×${height}`];
};

/** Saves every form in which the item is served, and resolves to their paths. */
const saveServed = (server: ScratchServer, forms: MediaView[], stem: string): Promise<string[]> => {
  const urls = forms.flatMap(({ url, pictures }) =>
    pictures ? [url, pictures.thumb, pictures.card, pictures.large] : [url],
  );
  return Promise.all(
    [...new Set(urls)].map(async (url) => {
      const path = `${stem}.${/-(\w+\.\w+)\?/.exec(url)?.[1]}`;
      await writeFile(path, await server.download(url));
      return path;
    }),
  );
};

const faultsOf = async (
  server: ScratchServer,
  member: Member,
  { path, stem, expected }: { path: string; stem: string; expected?: Expected },
): Promise<string[]> => {
  // The bytes decide the kind; "video" only picks the larger limit until they are read.
  const uploaded = await member.upload(await readFile(path), "video");
  await member.post("/sandbox/clock", { advanceSeconds: 0 });
  const finished: MediaView = await member.get(`/me/media/${uploaded.id}`);

  const mediaDir = join(server.dataDir, "media");
  const stored = (await readdir(mediaDir, { recursive: true }))
    .filter((name) => name.includes(uploaded.id))
    .map((name) => join(mediaDir, name));
  const served = await saveServed(server, [uploaded, finished], stem);
  return [
    ...(expected ? manifestFaults(finished, expected) : []),
    ...(await pictureFaults(server, finished)),
    ...revealingTagsIn([...stored, ...served]).map((tag) => `it keeps ${tag}`),
  ];
};

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { out: { type: "string" } },
});
// npm runs scripts from the repository's root, and says where the command was typed.
const fromCaller = (path: string): string => resolve(process.env.INIT_CWD ?? ".", path);
const folder = fromCaller(
  positionals[0] ?? exitWith("Usage: npm run check:media -- DIR [--out DIR]"),
);
if (!existsSync(folder)) exitWith(`There is no folder ${folder}.`);
if (spawnSync("exiftool", ["-ver"]).error) exitWith("This check needs exiftool on the PATH.");

const present = (await readdir(folder, { withFileTypes: true }))
  .filter((entry) => entry.isFile() && !entry.name.startsWith("."))
  .map((entry) => entry.name);
const manifest: Expected[] = present.includes(MANIFEST)
  ? JSON.parse(await readFile(join(folder, MANIFEST), "utf8"))
  : [];
const names = new Set([...present, ...manifest.map(({ file }) => file)]);
names.delete(MANIFEST);
if (names.size === 0) exitWith(`There are no files in ${folder}.`);

const server = await startScratchServer();
try {
  const out = values.out ? fromCaller(values.out) : join(server.dataDir, "served");
  await mkdir(out, { recursive: true });
  const member = await server.join("media_check");
  let passed = 0;
  for (const name of names) {
    const faults = await faultsOf(server, member, {
      path: join(folder, name),
      stem: join(out, name),
      expected: manifest.find(({ file }) => file === name),
    }).catch((error: Error) => [error.message]);
    if (faults.length === 0) passed++;
    console.log(faults.length === 0 ? `ok    ${name}` : `FAIL  ${name}: ${faults.join("; ")}`);
  }
  console.log(`${passed} of ${names.size} files passed.`);
  if (passed < names.size) process.exitCode = 1;
} finally {
  await server.stop();
}
