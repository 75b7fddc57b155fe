import { cloneDeep, flattenObject, omit } from 'es-toolkit';
import { set } from 'es-toolkit/compat';

/** Returns `[path, value]` for each leaf of `input`. A path is dotted, such as `selection.unitIds.0`. */
export function listLeaves(input) {
  return Object.entries(flattenObject(omit(input, ['file']))).filter(([, value]) => value !== undefined);
}

export function replaceValue({ file, ...fields }, path, value) {
  return { ...set(cloneDeep(fields), path, value), file };
}
