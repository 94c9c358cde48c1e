import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  ErrorText,
  IconButton,
  ListRow,
  ListSection,
  NavigationHeader,
  Screen,
  TextField,
} from '@/src/components/ui';
import {
  MAX_FILE_MEGABYTES,
  MAX_WORD_COUNT,
  WordImportError,
} from '@/src/services/word-import/wordTable';
import type { TargetLanguage } from '@/src/utils/languages';

import { ImportPreviewCard } from './ImportPreviewCard';
import { useEditKnownWords } from './useEditKnownWords';
import type { WordImport } from './useWordImport';

function ImportError({ error }: { error: unknown }) {
  const { t } = useTranslation();
  if (!(error instanceof WordImportError)) return <ErrorText message={t('errors.unknown')} />;
  const values = { megabytes: MAX_FILE_MEGABYTES, limit: MAX_WORD_COUNT, row: error.rowNumber };
  return <ErrorText message={t(`knownWords.import.errors.${error.code}`, values)} />;
}

type Props = { language: TargetLanguage; wordImport: WordImport; onClose: () => void };

export function ImportForm({ language, wordImport, onClose }: Props) {
  const { t } = useTranslation();
  const { editKnownWords, isPending } = useEditKnownWords();
  const { typedText, fileName, preview, error, setText, setColumn, pickFile } = wordImport;
  const lemmas = preview?.lemmas ?? [];

  async function importWords(): Promise<void> {
    const isStored = await editKnownWords({ language, lemmas, isKnown: true }, (count) =>
      count > 0 ? t('knownWords.import.added', { count }) : t('knownWords.import.nothingNew'),
    );
    if (!isStored) return;
    setText('');
    onClose();
  }

  return (
    <Screen
      header={<NavigationHeader title={t('knownWords.import.title')} onBack={onClose} />}
      footer={
        <Button
          label={t('knownWords.import.action')}
          disabled={lemmas.length === 0}
          isLoading={isPending}
          onPress={importWords}
        />
      }
    >
      {fileName === undefined ? (
        <>
          <TextField
            multiline
            label={t('knownWords.import.listLabel')}
            lang={language}
            value={typedText}
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={setText}
            style={styles.input}
          />
          <AppText variant="detail" color="textSecondary">
            {t('knownWords.import.listHint')}
          </AppText>
          <ListSection>
            <ListRow
              icon="document-text-outline"
              label={t('knownWords.import.chooseFile')}
              description={t('knownWords.import.fileHint')}
              onPress={pickFile}
            />
          </ListSection>
        </>
      ) : (
        <ListSection>
          <ListRow
            icon="document-text-outline"
            label={fileName}
            trailing={
              <IconButton
                icon="close"
                label={t('common.clear')}
                onPress={() => setText(typedText)}
              />
            }
          />
        </ListSection>
      )}
      {error ? <ImportError error={error} /> : null}
      {preview && <ImportPreviewCard preview={preview} lang={language} onChoose={setColumn} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { height: 160 },
});
