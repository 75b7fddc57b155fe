import path from 'node:path';
import { buildFileName } from '@hoa/contract';

type AllocateEntryPath = (directory: string, title: string, extension: string) => string;

/** Windows and macOS treat names that differ only in case or Unicode normalization as one file. */
function getCollisionKey(entryPath: string): string {
  return entryPath.toUpperCase().normalize();
}

/** The result turns any `title` into a safe path that it has not returned before: `Rules.pdf`, `Rules (2).pdf`. */
export function createEntryPathAllocator(): AllocateEntryPath {
  const collisionKeys = new Set<string>();
  return (directory, title, extension) => {
    const { name: baseName } = path.parse(buildFileName(title, extension));
    let entryPath = `${directory}/${baseName}.${extension}`;
    for (let copyNumber = 2; collisionKeys.has(getCollisionKey(entryPath)); copyNumber += 1) {
      entryPath = `${directory}/${baseName} (${copyNumber}).${extension}`;
    }
    collisionKeys.add(getCollisionKey(entryPath));
    return entryPath;
  };
}
