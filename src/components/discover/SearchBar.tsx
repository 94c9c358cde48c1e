import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, SearchField } from '@/src/components/ui';
import { radii, spacing } from '@/src/theme';

import { MAX_INPUT_LENGTH, type VideoSearch } from './useVideoSearch';

type Props = { search: VideoSearch; hasHistory: boolean };

export function SearchBar({ search, hasHistory }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <SearchField
          placeholder={t('discover.search')}
          value={search.text}
          maxLength={MAX_INPUT_LENGTH}
          onChangeText={search.setText}
          onSubmitEditing={search.submitText}
          trailing={
            <Button variant="text" label={t('discover.paste')} onPress={search.pasteText} />
          }
        />
      </View>
      {hasHistory && (
        <IconButton
          icon="time-outline"
          iconSize={22}
          background="card"
          label={t('discover.history.title')}
          onPress={() => navigation.navigate('History')}
          style={styles.history}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginHorizontal: spacing.margin },
  field: { flex: 1 },
  history: { width: 48, borderRadius: radii.card },
});
