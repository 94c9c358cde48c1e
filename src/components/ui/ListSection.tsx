import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

type Props = { title?: string; footer?: string; children: ReactNode };

/** A titled card of rows, with a divider between each two children. */
export function ListSection({ title, footer, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.section, title !== undefined && styles.titledSection]}>
      {title !== undefined && (
        <AppText role="heading" variant="smallLabel" color="textSecondary" style={styles.text}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="detail" color="textSecondary" style={styles.text}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  titledSection: { marginTop: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
  card: { paddingVertical: 0 },
});
