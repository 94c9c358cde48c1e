import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

import { AppText } from './AppText';

type Props = { title: string; message: string };

/** A large title with a sentence below it, at the top of a screen's scrolling content. */
export function PageHeading({ title, message }: Props) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingVertical: spacing.sm },
  title: { letterSpacing: -0.5 },
});
