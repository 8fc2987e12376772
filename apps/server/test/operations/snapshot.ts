import { readdir, readFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { createDatabase } from "#lib/database/database";
import { openEmbedded } from "#lib/database/embedded";
import { openPostgres } from "#lib/database/postgres";

/** Lends `work` a stopped server's database as it is, with no migration. */
export const withDatabase = async ({ DATA_DIR, DATABASE_URL }, work) => {
  const database = createDatabase(
    DATABASE_URL ? openPostgres(DATABASE_URL, 60_000, console) : await openEmbedded(DATA_DIR),
  );
  const sql = async (text, values?) => (await database.query({ text }, values)).rows;
  try {
    return await work(sql, database);
  } finally {
    await database.close();
  }
};

const readTables = async (sql) => {
  await sql("set time zone 'UTC'");
  const tables = {};
  for (const { name, columns } of await sql(`
    select table_name as name, string_agg(quote_ident(column_name), ',' order by column_name) as columns
    from information_schema.columns join pg_tables on (schemaname, tablename) = (table_schema, table_name)
    where table_schema = 'public' and is_generated = 'NEVER' group by 1 order by 1`)) {
    const rows = await sql(
      `select to_jsonb(t) as row from (select ${columns} from "${name}") t order by 1`,
    );
    tables[name] = rows.map(({ row }) => row);
  }
  return tables;
};

const readFiles = async (folder) => {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const paths = entries.filter((entry) => entry.isFile()).map((f) => join(f.parentPath, f.name));
  const files = {};
  for (const path of paths.sort()) files[relative(folder, path)] = await readFile(path, "base64");
  return files;
};

/** Every row, sequence and media file of a stopped server. */
export const takeSnapshot = (env) =>
  withDatabase(env, async (sql) => ({
    ...(
      await sql(`select count(*)::int as migrations,
        current_setting('server_version_num')::int / 10000 as "postgresMajor"
        from drizzle.__drizzle_migrations`)
    )[0],
    tables: await readTables(sql),
    sequences: await sql(`select sequencename as name, last_value as value from pg_sequences
      where schemaname = 'public' and last_value is not null order by 1`),
    files: await readFiles(join(env.DATA_DIR, "media")),
  }));
