import { sum } from 'es-toolkit';
import {
  createPanel,
  createRule,
  createSpace,
  drawBoxes,
  keepWithNext,
  layOutCells,
  sumHeights,
  type Box,
} from './boxes';
import type { TableBlock, TableColumn, TableRow } from './letter';
import type { Document } from './text';
import { COLORS, CONTENT_WIDTH, SPACING, TEXT_STYLES, type TextStyle } from './theme';

const CELL_PADDING = 6;
const RULE_THICKNESS = 0.5;

const REGULAR_DENSITY = {
  cellStyle: TEXT_STYLES.tableCell,
  totalStyle: TEXT_STYLES.tableTotal,
  rowPadding: 4,
};
const COMPACT_DENSITY = {
  cellStyle: TEXT_STYLES.compactCell,
  totalStyle: TEXT_STYLES.compactTotal,
  rowPadding: 2,
};

function getColumnWidths(columns: TableColumn[]): number[] {
  const fixedWidths = columns.flatMap((column) => column.width ?? []);
  const flexibleWidth = (CONTENT_WIDTH - sum(fixedWidths)) / (columns.length - fixedWidths.length);
  return columns.map((column) => column.width ?? flexibleWidth);
}

function isTotalRow(row: TableRow | undefined): boolean {
  return row !== undefined && !Array.isArray(row) && row.style === 'total';
}

/** pdfkit's own table takes one font per cell, so it would drop the letters of a mixed-script name. */
export function layOutTable(document: Document, table: TableBlock): Box[] {
  const { columns, totalRow } = table;
  const { cellStyle, totalStyle, rowPadding } = table.isCompact ? COMPACT_DENSITY : REGULAR_DENSITY;
  const rows: TableRow[] = totalRow ? [...table.rows, { style: 'total', cells: totalRow }] : table.rows;
  const rule = createRule(document, RULE_THICKNESS, COLORS.border);

  function layOutTexts(texts: string[], style: TextStyle, widths = getColumnWidths(columns)): Box[] {
    const cells = widths.map((width, columnIndex) => ({
      text: texts[columnIndex] ?? '',
      style,
      offset: sum(widths.slice(0, columnIndex)) + CELL_PADDING,
      width: width - 2 * CELL_PADDING,
      align: columns[columnIndex]?.align,
    }));
    const padding = createSpace(rowPadding);
    return keepWithNext([padding, ...layOutCells(document, cells), padding]);
  }

  function layOutRow(row: TableRow, rowIndex: number): Box[] {
    if (Array.isArray(row)) {
      return [...layOutTexts(row, cellStyle), { ...rule, keepsWithNext: isTotalRow(rows[rowIndex + 1]) }];
    }
    return row.style === 'total'
      ? [...layOutTexts(row.cells, totalStyle), createSpace(0)]
      : [
          ...keepWithNext([createSpace(SPACING.small)]),
          ...layOutTexts(row.cells, TEXT_STYLES.tableHeading, [CONTENT_WIDTH]),
        ];
  }

  const labels = columns.map((column) => column.label);
  const headerRow = layOutTexts(labels, TEXT_STYLES.tableHeader);
  const header = createPanel(document, headerRow, COLORS.primarySoft, SPACING.small);

  /** A group that continues on the next page repeats its heading under the header. */
  function layOutContinuation([heading = '']: string[]): Box {
    const boxes = [
      header,
      ...layOutTexts([`${heading}, continued`], TEXT_STYLES.tableHeading, [CONTENT_WIDTH]),
    ];
    return { height: sumHeights(boxes), draw: (top) => drawBoxes(boxes, top) };
  }

  let groupHeader = header;
  const body = rows.flatMap((row, rowIndex) => {
    const isHeading = !Array.isArray(row) && row.style === 'heading';
    if (isHeading) {
      groupHeader = layOutContinuation(row.cells);
    }
    return layOutRow(row, rowIndex).map((box) => ({
      ...box,
      repeatedHeader: isHeading ? header : groupHeader,
    }));
  });
  return [...keepWithNext([createSpace(SPACING.small), header]), ...body, createSpace(SPACING.large)];
}
