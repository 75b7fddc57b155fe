import { sum } from 'es-toolkit';
import { createPanel, createRule, createSpace, keepWithNext, layOutCells, type Box } from './boxes';
import type { TableBlock, TableColumn } from './letter';
import type { Document } from './text';
import { COLORS, CONTENT_WIDTH, SPACING, TEXT_STYLES, type TextStyle } from './theme';

const CELL_PADDING = 6;
const RULE_THICKNESS = 0.5;

function getColumnWidths(columns: TableColumn[]): number[] {
  const fixedWidths = columns.flatMap((column) => column.width ?? []);
  const flexibleWidth = (CONTENT_WIDTH - sum(fixedWidths)) / (columns.length - fixedWidths.length);
  return columns.map((column) => column.width ?? flexibleWidth);
}

/** pdfkit's own table takes one font per cell, so it would drop the letters of a mixed-script name. */
export function layOutTable(document: Document, { columns, rows, totalRow }: TableBlock): Box[] {
  const widths = getColumnWidths(columns);

  function layOutRow(texts: string[], style: TextStyle): Box[] {
    const cells = widths.map((width, columnIndex) => ({
      text: texts[columnIndex] ?? '',
      style,
      offset: sum(widths.slice(0, columnIndex)) + CELL_PADDING,
      width: width - 2 * CELL_PADDING,
      align: columns[columnIndex]?.align,
    }));
    const padding = createSpace(SPACING.small);
    return keepWithNext([padding, ...layOutCells(document, cells), padding]);
  }

  const labels = columns.map((column) => column.label);
  const headerRow = layOutRow(labels, TEXT_STYLES.tableHeader);
  const header = createPanel(document, headerRow, COLORS.primarySoft, SPACING.small);
  const rule = createRule(document, RULE_THICKNESS, COLORS.border);
  const body = [
    ...rows.flatMap((row, rowIndex) => {
      const precedesTotal = totalRow !== undefined && rowIndex === rows.length - 1;
      return [...layOutRow(row, TEXT_STYLES.tableCell), { ...rule, keepsWithNext: precedesTotal }];
    }),
    ...(totalRow ? layOutRow(totalRow, TEXT_STYLES.tableTotal) : []),
  ];
  return [
    ...keepWithNext([createSpace(SPACING.small), header]),
    ...body.map((box) => ({ ...box, repeatedHeader: header })),
    createSpace(SPACING.large),
  ];
}
