import type { SqlConnection, SqlReader, SqlValue, SqlWriter } from './sqlDriver';

/** Well below SQLite's limit of 32,766 parameters per statement. */
const MAX_PARAMETER_COUNT = 5000;

/** Matches the values of a JSON array that is bound as one parameter. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  action: () => Promise<Result>,
): Promise<Result> {
  await connection.run('BEGIN IMMEDIATE');
  try {
    const result = await action();
    await connection.run('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already and ROLLBACK fails.
    await connection.run('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export async function findRow<Row>(
  reader: SqlReader,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row | null> {
  const [row] = await reader.getAll<Row>(sql, parameters);
  return row ?? null;
}

export async function getRow<Row>(
  reader: SqlReader,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row> {
  const row = await findRow<Row>(reader, sql, parameters);
  if (row === null) throw new Error(`Expected one row from: ${sql}`);
  return row;
}

/** Returns the values of a query whose only column is named `value`. */
export async function getValues<Value>(
  reader: SqlReader,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Value[]> {
  const rows = await reader.getAll<{ value: Value }>(sql, parameters);
  return rows.map((row) => row.value);
}

export type Table<Row> = {
  name: string;
  keyColumns: readonly (keyof Row & string)[];
  valueColumns: readonly (keyof Row & string)[];
};

/** Inserts `rows` with multi-row statements, overwriting the rows that have the same key. */
export async function upsertRows<Row extends Record<string, SqlValue | boolean>>(
  writer: SqlWriter,
  { name, keyColumns, valueColumns }: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  const columns = [...keyColumns, ...valueColumns];
  const placeholders = `(${columns.map(() => '?').join(',')})`;
  const assignments = valueColumns.map((column) => `${column} = excluded.${column}`).join(', ');
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);

  for (let startIndex = 0; startIndex < rows.length; startIndex += batchSize) {
    const batch = rows.slice(startIndex, startIndex + batchSize);
    await writer.run(
      `INSERT INTO ${name} (${columns.join(', ')}) VALUES ${batch.map(() => placeholders).join(',')}
       ON CONFLICT (${keyColumns.join(', ')}) DO UPDATE SET ${assignments}`,
      batch.flatMap((row) => columns.map((column) => toSqlValue(row[column]))),
    );
  }
}

function toSqlValue(value: SqlValue | boolean = null): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}
