import { formatCents, sumCents } from '@hoa/contract';
import { range, zip } from 'es-toolkit';
import type { Box } from './boxes';
import type { BarChart, Chart, ColumnChart } from './letter';
import { drawTextLine, measureText, wrapText, type Document } from './text';
import { COLORS, CONTENT_WIDTH, PAGE, SPACING, TEXT_STYLES, type TextStyle } from './theme';

const CHART_GAP = 28;
const TITLE_HEIGHT = 24;
const BODY_HEIGHT = 150;

const BAR_ROW_HEIGHT = 25;
const BAR_HEIGHT = 5;
const VALUE_WIDTH = 70;

const AXIS_WIDTH = 30;
const PLOT_HEIGHT = 110;
const COLUMN_FILL_RATIO = 0.66;
const MAX_COLUMN_WIDTH = 30;
const MAX_GRID_STEP_COUNT = 4;
const MAX_COLUMN_LABEL_COUNT = 6;
const SWATCH_SIZE = 7;
const LEGEND_ITEM_WIDTH = 66;
const SERIES_COLORS = [COLORS.primary, COLORS.primaryLight];

const axisFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  notation: 'compact',
  maximumSignificantDigits: 3,
});

interface Frame {
  left: number;
  top: number;
  width: number;
}

/** Draws one line, which ends with an ellipsis if `text` is wider than `frame`. `alignment` runs from 0 (left) to 1. */
function drawLabel(document: Document, text: string, style: TextStyle, frame: Frame, alignment = 0): void {
  const [firstLine, secondLine] = wrapText(document, text, style, frame.width);
  if (firstLine !== undefined) {
    const line = secondLine === undefined ? firstLine : { ...firstLine, text: `${firstLine.text}…` };
    const left = frame.left + alignment * (frame.width - measureText(document, line, style));
    drawTextLine(document, line, style, { left, top: frame.top });
  }
}

function drawBarChart(document: Document, { bars, emptyText }: BarChart, frame: Frame): void {
  const { left, width } = frame;
  if (bars.length === 0) {
    drawLabel(document, emptyText, TEXT_STYLES.caption, frame);
  }
  const maxCents = Math.max(...bars.map((bar) => bar.amountCents));
  for (const [index, { label, amountCents }] of bars.entries()) {
    const top = frame.top + index * BAR_ROW_HEIGHT;
    const barTop = top + TEXT_STYLES.compactCell.lineHeight + 1;
    drawLabel(document, label, TEXT_STYLES.compactCell, { left, top, width: width - VALUE_WIDTH });
    drawLabel(document, formatCents(amountCents), TEXT_STYLES.compactTotal, { left, top, width }, 1);
    document.roundedRect(left, barTop, width, BAR_HEIGHT, BAR_HEIGHT / 2).fill(COLORS.background);
    if (amountCents > 0) {
      const barWidth = Math.max((width * amountCents) / maxCents, BAR_HEIGHT);
      document.roundedRect(left, barTop, barWidth, BAR_HEIGHT, BAR_HEIGHT / 2).fill(COLORS.primary);
    }
  }
}

/** Returns round amounts from zero to at least `maxCents`. */
function listGridAmounts(maxCents: number): number[] {
  const minStepCents = Math.max(maxCents / MAX_GRID_STEP_COUNT, 100);
  const magnitude = 10 ** Math.floor(Math.log10(minStepCents));
  const stepCents = magnitude * ([1, 2, 2.5, 5].find((factor) => factor * magnitude >= minStepCents) ?? 10);
  return range(Math.max(Math.ceil(maxCents / stepCents), 1) + 1).map((index) => index * stepCents);
}

function drawLegend(document: Document, seriesLabels: string[], { left, top }: Frame): void {
  const style = TEXT_STYLES.axis;
  for (const [index, label] of seriesLabels.entries()) {
    const itemLeft = left + index * LEGEND_ITEM_WIDTH;
    document
      .rect(itemLeft, top + (style.lineHeight - SWATCH_SIZE) / 2, SWATCH_SIZE, SWATCH_SIZE)
      .fill(SERIES_COLORS[index]);
    drawLabel(document, label, style, {
      left: itemLeft + SWATCH_SIZE + SPACING.small,
      top,
      width: LEGEND_ITEM_WIDTH,
    });
  }
}

/** A negative amount has no height. */
function drawColumnChart(document: Document, { seriesLabels, columns }: ColumnChart, frame: Frame): void {
  const style = TEXT_STYLES.axis;
  const plot = {
    left: frame.left + AXIS_WIDTH + SPACING.small,
    width: frame.width - AXIS_WIDTH - SPACING.small,
  };
  const baseline = frame.top + style.lineHeight / 2 + PLOT_HEIGHT;
  const stacks = columns.map((column) => column.amountsCents.map((cents) => Math.max(cents, 0)));
  const gridAmounts = listGridAmounts(Math.max(...stacks.map(sumCents)));
  const getHeight = (cents: number): number => (PLOT_HEIGHT * cents) / Math.max(...gridAmounts);

  for (const cents of gridAmounts) {
    const top = baseline - getHeight(cents);
    const labelFrame = { left: frame.left, top: top - style.lineHeight / 2, width: AXIS_WIDTH };
    document.rect(plot.left, top, plot.width, 0.5).fill(COLORS.border);
    drawLabel(document, axisFormat.format(cents / 100), style, labelFrame, 1);
  }

  const slotWidth = plot.width / columns.length;
  const columnWidth = Math.min(slotWidth * COLUMN_FILL_RATIO, MAX_COLUMN_WIDTH);
  const labelInterval = Math.ceil(columns.length / MAX_COLUMN_LABEL_COUNT);
  for (const [index, [{ label }, stack]] of zip(columns, stacks).entries()) {
    const center = plot.left + (index + 0.5) * slotWidth;
    for (const [seriesIndex, cents] of stack.entries()) {
      const top = baseline - getHeight(sumCents(stack.slice(0, seriesIndex + 1)));
      document
        .rect(center - columnWidth / 2, top, columnWidth, getHeight(cents))
        .fill(SERIES_COLORS[seriesIndex]);
    }
    if ((columns.length - 1 - index) % labelInterval === 0) {
      const labelFrame = { left: center - AXIS_WIDTH / 2, top: baseline + SPACING.small, width: AXIS_WIDTH };
      drawLabel(document, label, style, labelFrame, 0.5);
    }
  }
  drawLegend(document, seriesLabels, { ...plot, top: baseline + style.lineHeight + SPACING.medium });
}

export function layOutCharts(document: Document, charts: Chart[]): Box {
  const width = (CONTENT_WIDTH - CHART_GAP * (charts.length - 1)) / charts.length;
  return {
    height: TITLE_HEIGHT + BODY_HEIGHT,
    draw(top) {
      for (const [index, chart] of charts.entries()) {
        const left = PAGE.left + index * (width + CHART_GAP);
        const body = { left, top: top + TITLE_HEIGHT, width };
        drawLabel(document, chart.title, TEXT_STYLES.heading, { left, top, width });
        if (chart.type === 'bars') {
          drawBarChart(document, chart, body);
        } else {
          drawColumnChart(document, chart, body);
        }
      }
    },
  };
}
