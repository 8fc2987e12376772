type Batch<Row> = { keys: string[]; rows: Promise<Map<string, Row>> };

/**
 * Looks up by id, with one query for all the calls of a turn of the event loop. The query starts
 * after each of them, so no answer is older than its question. Not for use in a transaction.
 */
export const batched = <Source extends object, Row extends { id: string }>(
  select: (source: Source, values: { ids: string[] }) => Promise<Row[]>,
): ((source: Source, id: string) => Promise<Row | undefined>) => {
  const gathering = new WeakMap<Source, Batch<Row>>();

  const run = async (source: Source, ids: string[]): Promise<Map<string, Row>> => {
    await new Promise(setImmediate);
    gathering.delete(source);
    return new Map((await select(source, { ids })).map((row) => [row.id, row]));
  };

  return async (source, id) => {
    let batch = gathering.get(source);
    if (!batch) {
      const keys: string[] = [];
      batch = { keys, rows: run(source, keys) };
      gathering.set(source, batch);
    }
    batch.keys.push(id);
    return (await batch.rows).get(id);
  };
};
