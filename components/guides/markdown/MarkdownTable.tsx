import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';
import { FONT_FAMILY } from '@/theme/typography';
import type { TableColumn } from './tableColumn';

/** The window width that three columns need at the default text size. */
const MIN_COLUMN_LAYOUT_WIDTH = 320;

/** Returns true when large text requires each row to list its cells vertically. */
function useIsStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_COLUMN_LAYOUT_WIDTH;
}

export function Table({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(createStyles);
  return <View style={styles.table}>{children}</View>;
}

export function TableHead({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(createStyles);
  const isStacked = useIsStacked();
  return isStacked ? null : <View style={styles.head}>{children}</View>;
}

export function TableRow({
  index,
  children,
}: PropsWithChildren<{ index: number }>): ReactNode {
  const styles = useStyles(createStyles);
  const flexDirection = useIsStacked() ? 'column' : 'row';
  return (
    <View style={[styles.row, index > 0 && styles.laterRow, { flexDirection }]}>
      {children}
    </View>
  );
}

interface TableCellProps {
  column: TableColumn;
  isHeader?: boolean;
  children: ReactNode;
}

export function TableCell({
  column,
  isHeader = false,
  children,
}: TableCellProps): ReactNode {
  const styles = useStyles(createStyles);
  const isStacked = useIsStacked();
  const bodyStyle = column.index === 0 ? styles.rowTitle : styles.value;

  return (
    <View style={!isStacked && { flex: column.weight }}>
      {isStacked && <AppText variant="label">{column.title}</AppText>}
      <AppText variant="chip" style={isHeader ? styles.columnTitle : bodyStyle}>
        {children}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    table: {
      marginVertical: SPACING.xs,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border.default,
      borderRadius: RADIUS.control,
      backgroundColor: colors.background.card,
    },
    head: { backgroundColor: colors.tone.navy.tint },
    row: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.cardGap,
    },
    laterRow: { borderTopWidth: 1, borderTopColor: colors.border.default },
    columnTitle: { color: colors.tone.navy.text },
    rowTitle: { color: colors.text.title, fontFamily: FONT_FAMILY.medium },
    value: { fontFamily: FONT_FAMILY.regular },
  });
