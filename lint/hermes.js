const MESSAGE = 'Hermes does not support this on both iOS and Android.';

/** APIs that Node and browsers have and the phone's JavaScript engine lacks. Neither tsc nor Jest notices them. */
export const hermesRestrictions = [
  'MemberExpression[property.name=/^(toSorted|formatRange|formatToParts)$/]',
  "MemberExpression[object.name='Intl'][property.name=/^(RelativeTimeFormat|PluralRules|ListFormat|Segmenter|supportedValuesOf)$/]",
  "Property[key.name='notation'][value.value='compact']",
  "Property[key.name='signDisplay']",
].map((selector) => ({ selector, message: MESSAGE }));
