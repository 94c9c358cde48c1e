import { v5 as createUuidV5 } from 'uuid';

import type { LemmaKey, TokenReference } from './records';

/** The server derives word ids in the same namespace. */
const ID_NAMESPACE = '6f1d7c52-3b0e-4c8a-9a57-0c2f6e8b41d3';

/** Derived from the content, so that two offline devices create the same word. */
export function getWordId({ language, lemma }: LemmaKey): string {
  return createUuidV5(`${language}:${lemma}`, ID_NAMESPACE);
}

export function getContextId(key: LemmaKey & TokenReference): string {
  const { trackId, cueIndex, firstTokenIndex, lastTokenIndex } = key;
  return createUuidV5(
    `${trackId}:${cueIndex}:${firstTokenIndex}:${lastTokenIndex}`,
    getWordId(key),
  );
}

/** Returns the log's term in `Card.logChecksum`: the first 32 bits of its random id. */
export function getLogChecksum(logId: string): number {
  return Number.parseInt(logId.slice(0, 8), 16);
}
