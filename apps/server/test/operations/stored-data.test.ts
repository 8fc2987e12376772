import { cp, mkdir, readFile, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { expect, test } from "vitest";
import { migrateDatabase } from "#lib/database/migrate";
import { comment, DILEMMA } from "#test/dilemmas";
import { download } from "#test/media";
import { POSTGRES_URL } from "#test/postgres";
import { deploy, scratchSettings } from "./deployment";
import { DELIVERED_PIN } from "./populate";
import { takeSnapshot, withDatabase } from "./snapshot";
import stored from "./stored-data.json";

const MIGRATIONS = fileURLToPath(new URL("../../migrations", import.meta.url));

/** The migrations that existed when the data was stored. */
const earlierMigrations = async (folder) => {
  await cp(MIGRATIONS, folder, { recursive: true });
  const path = join(folder, "meta/_journal.json");
  const { entries } = JSON.parse(await readFile(path, "utf8"));
  await writeFile(path, JSON.stringify({ entries: entries.slice(0, stored.migrations) }));
  return folder;
};

const layStoredData = async (env) => {
  await withDatabase(env, async (sql, { pool, transaction }) => {
    await migrateDatabase(pool, await earlierMigrations(join(env.DATA_DIR, "migrations")));
    await transaction(async () => {
      // Triggers and foreign keys rest, since the rows already hold their effects.
      await sql("set local session_replication_role = replica");
      for (const [table, rows] of Object.entries(stored.tables)) {
        await sql(`delete from "${table}"`);
        if (rows.length === 0) continue;
        const columns = Object.keys(rows[0]).map((name) => `"${name}"`);
        await sql(
          `insert into "${table}" (${columns}) overriding system value
           select ${columns} from jsonb_populate_recordset(null::"${table}", $1)`,
          [JSON.stringify(rows)],
        );
      }
      for (const { name, value } of stored.sequences)
        await sql("select setval($1, $2)", [name, value]);
    });
  });
  for (const [name, bytes] of Object.entries(stored.files)) {
    const path = join(env.DATA_DIR, "media", name);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, bytes, "base64");
  }
};

test("data stored by an earlier release opens whole after every migration", async () => {
  const env = await scratchSettings({ isMigrated: false });
  await layStoredData(env);
  await withDatabase(env, (_sql, { pool }) => migrateDatabase(pool, MIGRATIONS));

  const upgraded = await takeSnapshot(env);
  expect(upgraded.files).toEqual(stored.files);
  for (const [table, rows] of Object.entries(stored.tables)) {
    expect(upgraded.tables[table], table).toHaveLength(rows.length);
    for (const row of rows)
      expect(upgraded.tables[table]).toContainEqual(expect.objectContaining(row));
  }
  // Another major version of PGlite's PostgreSQL could not open an operator's data folder.
  if (!POSTGRES_URL) expect(upgraded.postgresMajor).toBe(stored.postgresMajor);

  const server = await deploy(env);
  const [owner, designer] = [await server.join("demo_owner"), await server.join("demo_designer")];
  const dilemma = await owner.get(`/dilemmas/${stored.tables.dilemmas[0].id}`);
  expect(dilemma).toMatchObject({ title: DILEMMA.title, poll: { voteCount: 1 } });
  const { bytes } = await download(server, dilemma.media[0].url);
  expect(Object.values(stored.files)).toContain(bytes.toString("base64"));
  const comments = await owner.all(`/dilemmas/${dilemma.id}/comments`);
  expect(comments.flatMap(({ images }) => images)).toMatchObject([
    { annotations: [DELIVERED_PIN] },
  ]);
  expect(await designer.all("/requests?role=received")).toMatchObject([{ status: "delivered" }]);
  expect(await designer.all("/me/ledger")).toHaveLength(stored.tables.ledger_entries.length);
  expect((await comment(owner, dilemma, "Still here.")).body).toBe("Still here.");
}, 180_000);
