import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { getFontSize } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import type { TextTable } from '../../domain/summary/tables';
import { AppText } from '../common/AppText';
import { useChartMetrics } from './useChartMetrics';

/** Estimated widths in em. `margin` allows for a capital and for wide letters. */
const WIDTHS_EM = { letter: 0.48, other: 0.6, margin: 0.4 };

interface DataTableProps {
  table: TextTable;
}

interface RowProps {
  columns: readonly string[];
  cells: readonly string[];
}

function estimateWordEm(word: string): number {
  const { letter, other, margin } = WIDTHS_EM;
  const otherCount = word.replace(/[a-z()]/g, '').length;
  return (word.length - otherCount) * letter + otherCount * other + margin;
}

/** Estimates the width that each column needs so that no word breaks. */
function estimateColumnWidths({ columns, rows }: TextTable, textScale: number): number[] {
  const measureLongestWord = (text: string, variant: 'caption' | 'body') =>
    Math.max(...text.split(' ').map(estimateWordEm)) * getFontSize(variant, textScale);
  return columns.map((column, index) =>
    Math.max(
      measureLongestWord(column, 'caption'),
      ...rows.map((cells) => measureLongestWord(cells[index] ?? '', 'body')),
    ),
  );
}

function listValues({ columns, cells }: RowProps) {
  return columns
    .map((column, index) => ({ column, value: cells[index] }))
    .filter(({ value }, index) => index > 0 && value !== '');
}

/** Phone screen readers do not announce column headers, so each row names its own. */
function describeRow(row: RowProps): string {
  const values = listValues(row).map(({ column, value }) => `${column}: ${value}`);
  return [row.cells[0], ...values].join('. ');
}

function StackedCells(row: RowProps) {
  return (
    <>
      <AppText variant="label">{row.cells[0]}</AppText>
      {listValues(row).map(({ column, value }) => (
        <View key={column} style={styles.pair}>
          <AppText variant="caption" tone="muted">
            {column}
          </AppText>
          <AppText>{value}</AppText>
        </View>
      ))}
    </>
  );
}

/** Shows columns where they fit, and otherwise a block of labelled values for each row. */
export function DataTable({ table }: DataTableProps) {
  const { palette, textScale } = useTheme();
  const { width } = useChartMetrics();
  const { columns, rows } = table;
  const columnWidths = estimateColumnWidths(table, textScale);
  const isStacked = columnWidths.reduce((sum, columnWidth) => sum + SPACE.sm + columnWidth) > width;

  function renderColumns(cells: readonly string[], isHeader: boolean) {
    return (
      <View aria-hidden={isHeader} style={styles.columns}>
        {cells.map((cell, index) => (
          <AppText
            key={index}
            variant={isHeader ? 'caption' : 'body'}
            tone={isHeader ? 'muted' : 'text'}
            style={[
              index === 0 ? styles.rowHeader : styles.value,
              { flexBasis: columnWidths[index] },
            ]}
          >
            {cell}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.table}>
      {!isStacked && renderColumns(columns, true)}
      {rows.map((cells, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={describeRow({ columns, cells })}
          style={[styles.row, { borderColor: palette.divider }]}
        >
          {isStacked ? (
            <StackedCells columns={columns} cells={cells} />
          ) : (
            renderColumns(cells, false)
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACE.sm },
  row: { paddingTop: SPACE.sm, borderTopWidth: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  rowHeader: { flexGrow: 1.5 },
  value: { flexGrow: 1, textAlign: 'right' },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
