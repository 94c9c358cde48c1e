import { randomUUID } from 'node:crypto';
import initSqlJs, { type Database } from 'sql.js';

import type { LearnerStorage, SqlConnection, SqlValue } from '@/src/storage/sqlDriver';

function createConnection(database: Database): SqlConnection {
  return {
    async runScript(script) {
      database.exec(script);
    },
    async run(sql, parameters = []) {
      database.run(sql, [...parameters]);
    },
    async getAll<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = database.prepare(sql, [...parameters]);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    // The database stays in memory so that it can be opened again, like a file.
    async close() {},
  };
}

/** Returns the storage of one simulated device, on SQLite compiled to WebAssembly. */
export function createSqlJsStorage(createId: () => string = randomUUID): LearnerStorage {
  const databases = new Map<string, Database>();
  return {
    createId,
    async openDatabase(name) {
      const database = databases.get(name) ?? new (await initSqlJs()).Database();
      databases.set(name, database);
      return createConnection(database);
    },
    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}
