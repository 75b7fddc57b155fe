import { sumHeights, type Box } from './boxes';
import { PAGE } from './theme';

const CONTENT_HEIGHT = PAGE.bottom - PAGE.top;

/** Keeping a taller group together would leave most of a page blank. */
const MAX_GROUP_HEIGHT = CONTENT_HEIGHT * 0.75;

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

/** Returns the boxes of each page. */
export function paginateBoxes(boxes: Box[]): Box[][] {
  let page: Box[] = [];
  const pages = [page];
  for (const group of groupBoxes(boxes)) {
    const firstVisibleBox = group.find((box) => box.draw !== undefined);
    const isOverflowing =
      firstVisibleBox !== undefined && sumHeights(page) + sumHeights(group) > CONTENT_HEIGHT;
    if (isOverflowing || group.some((box) => box.startsPage)) {
      page = firstVisibleBox?.repeatedHeader ? [firstVisibleBox.repeatedHeader] : [];
      pages.push(page);
    }
    page.push(...group);
  }
  return pages;
}
