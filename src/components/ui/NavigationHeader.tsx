import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  title?: string;
  titleLang?: string;
  backIcon?: 'chevron-back' | 'chevron-down' | 'close';
  /** Defaults to going back. */
  onBack?: () => void;
  trailing?: ReactNode;
};

/** The bar of a screen that is pushed over the tabs. */
export function NavigationHeader({
  title,
  titleLang,
  backIcon = 'chevron-back',
  onBack,
  trailing,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={backIcon}
        label={backIcon === 'chevron-back' ? t('common.back') : t('common.close')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title !== undefined && title !== '' && (
          <AppText role="heading" variant="label" lang={titleLang} numberOfLines={1} isCentered>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  trailing: { flexDirection: 'row', minWidth: sizes.touchTarget },
});
