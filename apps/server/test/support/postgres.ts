import pg from "pg";

/** With this set the suite runs on PostgreSQL, and otherwise on the embedded database. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const databaseUrl = (name) => POSTGRES_URL && new URL(`/${name}`, POSTGRES_URL).href;

export const administer = async (statement) => {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};
