import { createSpace, sumHeights, type Box } from './boxes';
import { FOLD_TOPS, PAGE } from './theme';

const CONTENT_HEIGHT = PAGE.bottom - PAGE.top;

/** Keeping a taller group together would leave most of a page blank. */
const MAX_GROUP_HEIGHT = CONTENT_HEIGHT * 0.75;

/** A last page up to this height is not worth its sheet of paper. */
const MAX_OVERFLOW_HEIGHT = CONTENT_HEIGHT / 4;
const TIGHT_SPACE_SCALES = [0.75, 0.5];

function groupBoxes(boxes: Box[]): Box[][] {
  const groups: Box[][] = [];
  for (const box of boxes) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1)?.keepsWithNext) {
      lastGroup.push(box);
    } else {
      groups.push([box]);
    }
  }
  return groups.flatMap((group) =>
    sumHeights(group) > MAX_GROUP_HEIGHT ? group.map((box) => [box]) : [group],
  );
}

/** Returns `group` as it would follow `page`, with a space that moves a fold-free box below a fold. */
function avoidFolds(page: Box[], group: Box[]): Box[] {
  const boxes: Box[] = [];
  for (const box of group) {
    const { foldFreeHeight } = box;
    if (foldFreeHeight !== undefined) {
      const top = PAGE.top + sumHeights(page) + sumHeights(boxes);
      const crossingFoldTop = FOLD_TOPS.find((foldTop) => top < foldTop && foldTop < top + foldFreeHeight);
      boxes.push(createSpace((crossingFoldTop ?? top) - top));
    }
    boxes.push(box);
  }
  return boxes;
}

function fillPages(boxes: Box[]): Box[][] {
  let page: Box[] = [];
  const pages = [page];
  for (const group of groupBoxes(boxes)) {
    const firstVisibleBox = group.find((box) => box.draw !== undefined);
    const isOverflowing =
      firstVisibleBox !== undefined &&
      sumHeights(page) + sumHeights(avoidFolds(page, group)) > CONTENT_HEIGHT;
    if (isOverflowing || group.some((box) => box.startsPage)) {
      page = firstVisibleBox?.repeatedHeader ? [firstVisibleBox.repeatedHeader] : [];
      pages.push(page);
    }
    page.push(...avoidFolds(page, group));
  }
  return pages;
}

function scaleSpaces(boxes: Box[], scale: number): Box[] {
  return boxes.map((box) => (box.draw === undefined ? { ...box, height: box.height * scale } : box));
}

/** Returns the boxes of each page. The spaces between them shrink if that saves a nearly empty last page. */
export function paginateBoxes(boxes: Box[]): Box[][] {
  const pages = fillPages(boxes);
  if (pages.length === 1 || sumHeights(pages.at(-1) ?? []) > MAX_OVERFLOW_HEIGHT) {
    return pages;
  }
  const tightLayouts = TIGHT_SPACE_SCALES.map((scale) => fillPages(scaleSpaces(boxes, scale)));
  return tightLayouts.find((tightPages) => tightPages.length < pages.length) ?? pages;
}
