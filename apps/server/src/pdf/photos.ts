import { chunk } from 'es-toolkit';
import { createSpace, keepWithNext, layOutCells, type Box } from './boxes';
import type { PhotosBlock } from './letter';
import type { Document } from './text';
import { COLORS, CONTENT_WIDTH, PAGE, SPACING, TEXT_STYLES } from './theme';

const MAX_COLUMN_COUNT = 2;
const FRAME_ASPECT_RATIO = 4 / 3;

/** Each photo is shown whole inside its frame, since it may be evidence. */
export function layOutPhotos(document: Document, { photos }: PhotosBlock): Box[] {
  const columnCount = photos.length > 1 ? MAX_COLUMN_COUNT : 1;
  const width = (CONTENT_WIDTH - SPACING.large * (columnCount - 1)) / columnCount;
  const height = width / FRAME_ASPECT_RATIO;

  return chunk(photos, columnCount).flatMap((row) => {
    const frames = row.map((photo, index) => ({ ...photo, offset: index * (width + SPACING.large) }));
    const captions = frames.map(({ caption, offset }) => ({
      text: caption,
      style: TEXT_STYLES.caption,
      offset,
      width,
    }));

    function drawFrames(top: number): void {
      for (const { jpeg, offset } of frames) {
        const left = PAGE.left + offset;
        document.rect(left, top, width, height).fill(COLORS.background);
        document.image(jpeg, left, top, { fit: [width, height], align: 'center', valign: 'center' });
      }
    }

    const padding = createSpace(SPACING.small);
    return [
      ...keepWithNext([padding, { height, draw: drawFrames }, padding]),
      ...layOutCells(document, captions),
      createSpace(SPACING.medium),
    ];
  });
}
