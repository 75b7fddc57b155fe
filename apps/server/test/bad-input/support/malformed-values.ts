import fc from 'fast-check';

const INT32_MAX = 2 ** 31 - 1;

const wrongType = fc.constantFrom(null, undefined, true, 0, 'text', [], [null], [[]], {}, { length: 1 });

const text = fc.oneof(
  fc.constantFrom('a\0b', '\0'),
  fc.constantFrom('', ' ', '\uD800', '\u200B', '\u0301', '\u202Eabc', 'a\r\nBcc: b@example.com', '__proto__'),
  fc.constantFrom("'; --", '%_\\', '{a,"b}', '\\u0000', '$1', '=1+1', '<b>', '../..', '👨‍👩‍👧 مرحبا'),
  fc
    .tuple(fc.constantFrom('W', 'İ', '語', '\nx'), fc.constantFrom(100, 200, 201, 500, 5000, 100_001))
    .map(([character, count]) => character.repeat(count)),
  fc.string({ unit: 'binary' }),
);

const number = fc.oneof(
  fc.constantFrom(0, -1, 0.5, 99_999_999, 100_000_000, '1', 'NaN'),
  fc.constantFrom(INT32_MAX, INT32_MAX + 1, Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER, 1e21, 1e308),
  fc.integer(),
);

const date = fc.oneof(
  fc.constantFrom('2027-02-29', '2027-04-31', '2027-13-01', '0000-01-01', '9999-12-31', 'infinity'),
  fc.constantFrom('1970-01-01', '2199-12-31', '2028-02-29'),
);

const instant = fc
  .tuple(date, fc.constantFrom('00:00:00+23:59', '23:59:59-23:59', '24:00:00Z', '23:59:60Z', '12:00:00Z'))
  .map((parts) => parts.join('T'));

const id = fc.oneof(fc.uuid(), fc.constantFrom('00000000-0000-0000-0000-000000000000'), text);

function selectSameType(validValue) {
  if (typeof validValue === 'number') {
    return number;
  }
  if (Array.isArray(validValue)) {
    return fc.constantFrom([], [...validValue, ...validValue], Array(1001).fill(validValue[0]));
  }
  const formats = [
    [/^\d{4}-\d\d-\d\d$/, date],
    [/^\d{4}-\d\d-\d\dT/, instant],
    [/^[\da-f-]{36}$/, id],
  ];
  return formats.find(([pattern]) => pattern.test(validValue))?.[1] ?? text;
}

/** Mostly generates values of the type of `validValue`, because those can get past validation. */
export function generateMalformedValue(validValue) {
  return fc.oneof({ arbitrary: selectSameType(validValue), weight: 5 }, wrongType);
}
