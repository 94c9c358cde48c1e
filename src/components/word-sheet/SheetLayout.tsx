import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

type Props = { footer?: ReactNode; children: ReactNode };

/** The scrolling content of a sheet, above a footer that never moves. */
export function SheetLayout({ footer, children }: Props) {
  return (
    <>
      <BottomSheetScrollView style={styles.scroll}>
        <View tabIndex={0} style={styles.content}>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.margin, paddingBottom: spacing.sm },
  footer: { paddingHorizontal: spacing.margin, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
