import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';

import { useServices } from '@/src/services/services';
import {
  extractWords,
  findWordColumns,
  getDefaultColumn,
  type ColumnChoice,
} from '@/src/services/word-import/wordExtraction';
import { parseWordTable, readTextFile } from '@/src/services/word-import/wordTable';
import type { TargetLanguage } from '@/src/utils/languages';

export type WordImport = ReturnType<typeof useWordImport>;
export type ImportPreview = NonNullable<WordImport['preview']>;

function buildPreview(text: string, choice: ColumnChoice | undefined, lang: TargetLanguage) {
  if (text.trim() === '') return {};
  try {
    const table = parseWordTable(text);
    const columns = findWordColumns(table, lang);
    const column = choice ?? getDefaultColumn(table, lang);
    const choices: ColumnChoice[] =
      table.rows.length > 1 && columns.length > 1 ? [...columns, 'all'] : [];
    return { preview: { ...extractWords(table, column, lang), column, choices } };
  } catch (error) {
    return { error };
  }
}

/** The typed text or the chosen file, and the words that were found in it. */
export function useWordImport(lang: TargetLanguage) {
  const { files } = useServices();
  const [typedText, setTypedText] = useState('');
  const [file, setFile] = useState<{ name: string; text: string }>();
  const [column, setColumn] = useState<ColumnChoice>();
  const text = useDeferredValue(file?.text ?? typedText);
  const { preview, error } = useMemo(() => buildPreview(text, column, lang), [text, column, lang]);

  const filePicker = useMutation({
    async mutationFn() {
      const pickedFile = await files.pickFile();
      if (pickedFile === null) return;
      setFile({ name: pickedFile.name, text: await readTextFile(pickedFile) });
      setColumn(undefined);
    },
  });

  /** Replaces the file, if there is one. */
  function setText(nextText: string): void {
    filePicker.reset();
    setTypedText(nextText);
    setFile(undefined);
    setColumn(undefined);
  }

  return {
    typedText,
    fileName: file?.name,
    preview,
    error: filePicker.error ?? error,
    setText,
    setColumn,
    pickFile: () => filePicker.mutate(),
  };
}
