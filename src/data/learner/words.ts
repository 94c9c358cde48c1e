import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { LemmaKey, TokenReference } from '@/src/storage/records';
import {
  findWordDetail,
  getWordCounts,
  getWordPage,
  type StateFilter,
  type WordPageCursor,
  type WordSearch,
} from '@/src/storage/wordQueries';
import {
  deleteWord,
  editMeaning,
  getSavedContext,
  removeContext,
  saveContext,
} from '@/src/storage/words';

import { useLearnerStore } from './learnerContext';
import { useLearnerMutation, useLearnerQuery, useScreenQueryOptions } from './queries';

/** `data` is the flat list of the pages loaded so far, newest word first. */
export function useWordList(query: WordSearch & { state?: StateFilter }) {
  const store = useLearnerStore();
  return useInfiniteQuery({
    ...useScreenQueryOptions(['wordList', query], ['words']),
    queryFn: ({ pageParam }) => getWordPage(store, query, pageParam),
    initialPageParam: null as WordPageCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ words }) => words),
    placeholderData: keepPreviousData,
  });
}

export function useWordCounts(query: WordSearch) {
  const store = useLearnerStore();
  return useQuery({
    ...useScreenQueryOptions(['wordCounts', query], ['words']),
    queryFn: () => getWordCounts(store, query),
    placeholderData: keepPreviousData,
  });
}

/** `data` is null once the word has been deleted. */
export function useWordDetail(wordId: string) {
  return useLearnerQuery(['wordDetail', wordId], ['words'], (store) =>
    store.read((reader) => findWordDetail(reader, wordId)),
  );
}

export function useSavedContext(key: LemmaKey & TokenReference) {
  return useLearnerQuery(['savedContext', key], ['words'], (store) => getSavedContext(store, key));
}

export const useSaveContext = () => useLearnerMutation(saveContext);
export const useRemoveContext = () => useLearnerMutation(removeContext);
export const useEditMeaning = () => useLearnerMutation(editMeaning);
export const useDeleteWord = () => useLearnerMutation(deleteWord);
