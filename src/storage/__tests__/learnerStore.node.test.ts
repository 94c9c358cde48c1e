import { getWord, reviewWord, saveWord } from '@/dev/testing/learnerData';
import { createSqlJsStorage } from '@/dev/testing/sqlJsStorage';
import { createTestClock } from '@/dev/testing/testClock';

import {
  deleteLearnerData,
  type LearnerStore,
  openLearnerStore,
  StoreClosedError,
} from '../learnerStore';
import { migrateDatabase, MigrationError, MIGRATIONS } from '../migrations/migrate';
import { getOutboxStatus } from '../outbox';
import type { LearnerStorage } from '../sqlDriver';
import { getWordCounts } from '../wordQueries';

let storage: LearnerStorage;

beforeEach(() => {
  storage = createSqlJsStorage();
});

const openStore = (userId = 'ana') => openLearnerStore(storage, userId, createTestClock());

async function countWords(store: LearnerStore): Promise<number> {
  return (await getWordCounts(store, { language: 'es' })).all;
}

describe('the store', () => {
  test('keeps each user in a separate database', async () => {
    await saveWord(await openStore('ana'));

    expect(await countWords(await openStore('ben'))).toBe(0);
    expect(await countWords(await openStore('ana'))).toBe(1);
  });

  test('stores neither a change nor its operation when the transaction fails', async () => {
    const store = await openStore();
    await store.write(({ run }) =>
      run(
        `CREATE TRIGGER fail BEFORE INSERT ON contexts BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
      ),
    );

    await expect(saveWord(store)).rejects.toThrow('disk full');

    expect(await countWords(store)).toBe(0);
    expect((await getOutboxStatus(store)).pendingCount).toBe(0);
  });

  test('is empty after its data is deleted, and refuses later writes', async () => {
    const store = await openStore();
    await saveWord(store);

    await deleteLearnerData(storage, 'ana');

    await expect(saveWord(store)).rejects.toThrow(StoreClosedError);
    expect(await countWords(await openStore())).toBe(0);
  });
});

describe('migration', () => {
  const ADD_COLUMN = 'ALTER TABLE words ADD COLUMN tag TEXT';

  async function createFilledDatabase() {
    const store = await openStore();
    const { wordId } = await saveWord(store);
    await reviewWord(store, wordId);
    const expectedWord = await getWord(store, wordId);
    await store.close();
    return { connection: await storage.openDatabase('learner-ana.db'), expectedWord };
  }

  test('from the first schema version keeps words and pending operations', async () => {
    const connection = await storage.openDatabase('learner-ana.db');
    await migrateDatabase(connection, MIGRATIONS.slice(0, 1));
    await connection.runScript(`
      INSERT INTO words VALUES ('w', 'es', 'sol', '', 1, 'sol', 'new', 0, 0, 1, NULL, NULL, 0, 0, 0, 0);
      INSERT INTO outbox (id, operation) VALUES ('o', '{}');`);

    const store = await openStore();

    expect(await countWords(store)).toBe(1);
    expect((await getOutboxStatus(store)).pendingCount).toBe(1);
  });

  test('applies only the missing scripts', async () => {
    const { connection } = await createFilledDatabase();

    await migrateDatabase(connection, [...MIGRATIONS, ADD_COLUMN]);
    await migrateDatabase(connection, [...MIGRATIONS, ADD_COLUMN, `UPDATE words SET tag = 'food'`]);

    expect(await connection.getAll('SELECT lemma, tag FROM words')).toEqual([
      { lemma: 'mercado', tag: 'food' },
    ]);
  });

  test('that fails leaves the data untouched and says so', async () => {
    const { connection, expectedWord } = await createFilledDatabase();

    const migration = migrateDatabase(connection, [...MIGRATIONS, 'DELETE FROM words', 'NOT SQL']);

    await expect(migration).rejects.toThrow(/failed; the data is unchanged/);
    expect(await getWord(await openStore(), expectedWord.id)).toEqual(expectedWord);
  });

  test('refuses a database of a newer app version', async () => {
    const { connection } = await createFilledDatabase();
    await migrateDatabase(connection, [...MIGRATIONS, ADD_COLUMN]);

    await expect(openStore()).rejects.toThrow(MigrationError);
  });
});
