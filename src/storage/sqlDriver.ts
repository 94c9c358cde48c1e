/** SQLite has no boolean type: a flag is stored as 0 or 1. */
export type SqlValue = string | number | null;

export type SqlReader = {
  getAll<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
};

export type SqlWriter = SqlReader & {
  run(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
};

export type SqlConnection = SqlWriter & {
  /** Runs several statements without parameters. */
  runScript(script: string): Promise<void>;
  close(): Promise<void>;
};

/** The platform facilities that the learner's database needs. */
export type LearnerStorage = {
  openDatabase(name: string): Promise<SqlConnection>;
  /** Deletes the closed database `name`, if it exists. */
  deleteDatabase(name: string): Promise<void>;
  /** Returns a random UUID. */
  createId(): string;
};
