/**
 * Columns are camelCase, so a row has the shape of its sync record. There are no foreign keys:
 * a context or a log can arrive one sync page before its word.
 */
export const INITIAL_SCHEMA = `
CREATE TABLE words (
  id TEXT PRIMARY KEY,
  language TEXT NOT NULL,
  lemma TEXT NOT NULL,
  note TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  searchText TEXT NOT NULL,
  state TEXT NOT NULL,
  stability REAL NOT NULL,
  difficulty REAL NOT NULL,
  dueAt INTEGER NOT NULL,
  lastReviewedAt INTEGER,
  lastReviewedOn TEXT,
  scheduledDays REAL NOT NULL,
  reps INTEGER NOT NULL,
  lapses INTEGER NOT NULL,
  logChecksum INTEGER NOT NULL
);
CREATE INDEX wordsByCreation ON words (language, createdAt, id, state, searchText);
CREATE INDEX wordsByDueTime ON words (language, state, dueAt, id);
CREATE INDEX wordsByLemma ON words (language, lemma, state, scheduledDays);

CREATE TABLE contexts (
  id TEXT PRIMARY KEY,
  wordId TEXT NOT NULL,
  surface TEXT NOT NULL,
  sentence TEXT NOT NULL,
  surfaceStart INTEGER NOT NULL,
  surfaceEnd INTEGER NOT NULL,
  sentenceTranslation TEXT,
  meaning TEXT NOT NULL,
  meaningSource TEXT NOT NULL,
  phonetic TEXT,
  audioUrl TEXT,
  videoId TEXT NOT NULL,
  videoTitle TEXT NOT NULL,
  trackId TEXT NOT NULL,
  cueIndex INTEGER NOT NULL,
  firstTokenIndex INTEGER NOT NULL,
  lastTokenIndex INTEGER NOT NULL,
  timestampMs INTEGER NOT NULL,
  endTimestampMs INTEGER NOT NULL,
  thumbnailUrl TEXT,
  frameUrl TEXT,
  savedAt INTEGER NOT NULL,
  searchText TEXT NOT NULL
);
CREATE INDEX contextsByWord ON contexts (wordId, meaning, searchText);

-- Clustered by word and without an index on id: one B-tree keeps the restore of a history fast.
CREATE TABLE reviewLogs (
  id TEXT NOT NULL,
  wordId TEXT NOT NULL,
  rating INTEGER NOT NULL,
  reviewedAt INTEGER NOT NULL,
  reviewedOn TEXT NOT NULL,
  elapsedDays REAL NOT NULL,
  scheduledDays REAL NOT NULL,
  dueAt INTEGER NOT NULL,
  isRevoked INTEGER NOT NULL,
  checksum INTEGER NOT NULL,
  PRIMARY KEY (wordId, id)
) WITHOUT ROWID;

-- Words whose card or logs changed in a sync and have not been compared with each other yet.
CREATE TABLE unverifiedCards (wordId TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TABLE reviewActivities (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  language TEXT NOT NULL,
  cardState TEXT NOT NULL,
  isRecalled INTEGER NOT NULL,
  isRevoked INTEGER NOT NULL
) WITHOUT ROWID;

-- An aggregate of reviewActivities, so that statistics read one row per day instead of per review.
CREATE TABLE dailyReviewCounts (
  date TEXT NOT NULL,
  language TEXT NOT NULL,
  cardState TEXT NOT NULL,
  reviewCount INTEGER NOT NULL,
  recalledCount INTEGER NOT NULL,
  PRIMARY KEY (date, language, cardState)
) WITHOUT ROWID;
CREATE TRIGGER countReview AFTER INSERT ON reviewActivities BEGIN
  INSERT INTO dailyReviewCounts
  VALUES (new.date, new.language, new.cardState, NOT new.isRevoked, new.isRecalled AND NOT new.isRevoked)
  ON CONFLICT DO UPDATE SET
    reviewCount = reviewCount + excluded.reviewCount,
    recalledCount = recalledCount + excluded.recalledCount;
END;
CREATE TRIGGER recountReview AFTER UPDATE OF isRevoked ON reviewActivities BEGIN
  UPDATE dailyReviewCounts SET
    reviewCount = reviewCount + old.isRevoked - new.isRevoked,
    recalledCount = recalledCount + (old.isRevoked - new.isRevoked) * old.isRecalled
  WHERE date = old.date AND language = old.language AND cardState = old.cardState;
END;

CREATE TABLE watchSessions (
  id TEXT PRIMARY KEY,
  videoId TEXT NOT NULL,
  date TEXT NOT NULL,
  secondsWatched INTEGER NOT NULL
);
CREATE INDEX watchSessionsByDate ON watchSessions (date, secondsWatched);

CREATE TABLE translatedWords (
  language TEXT NOT NULL,
  lemma TEXT NOT NULL,
  lastAt INTEGER NOT NULL,
  PRIMARY KEY (language, lemma)
) WITHOUT ROWID;

CREATE TABLE knownWords (
  language TEXT NOT NULL,
  lemma TEXT NOT NULL,
  isKnown INTEGER NOT NULL,
  PRIMARY KEY (language, lemma)
) WITHOUT ROWID;

CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE outbox (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  operation TEXT NOT NULL
);
CREATE TABLE rejectedOperations (id TEXT PRIMARY KEY, operation TEXT NOT NULL, code TEXT NOT NULL);

CREATE TABLE syncState (
  cursor INTEGER NOT NULL,
  clockOffsetMs INTEGER NOT NULL,
  lastTimestamp INTEGER NOT NULL,
  lastSyncedAt INTEGER
);
INSERT INTO syncState VALUES (0, 0, 0, NULL);

CREATE TABLE videoHistory (
  videoId TEXT PRIMARY KEY,
  language TEXT NOT NULL,
  title TEXT NOT NULL,
  thumbnailUrl TEXT,
  durationMs INTEGER NOT NULL,
  positionMs INTEGER NOT NULL,
  watchedAt INTEGER NOT NULL
);
CREATE INDEX videoHistoryByTime ON videoHistory (language, watchedAt);

CREATE TABLE timingOffsets (videoId TEXT PRIMARY KEY, offsetMs INTEGER NOT NULL) WITHOUT ROWID;
`;
