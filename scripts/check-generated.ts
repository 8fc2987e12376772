import { hashSources } from "./lib/files";
import { run } from "./lib/run";

const GENERATED = [
  { folder: "packages/client", command: "npm run generate:client" },
  { folder: "apps/server/migrations", command: "npm run migration -w @dfc/server" },
];

await Promise.all(
  GENERATED.map(async ({ folder, command }) => {
    const before = hashSources([folder]);
    await run(command.split(" "), { isQuiet: true });
    if (hashSources([folder]) === before) return console.log(`${folder} is up to date.`);
    console.error(`${folder} was stale. \`${command}\` has rewritten it: commit the change.`);
    process.exitCode = 1;
  }),
);
