/** The project also runs on Node 20. For the same reason argon2 stays at 0.44: 0.45 crashes there. */
export const node20Restrictions = [
  { object: 'Promise', property: 'withResolvers' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
].map((restriction) => ({ ...restriction, message: 'Node 20 does not have this.' }));
