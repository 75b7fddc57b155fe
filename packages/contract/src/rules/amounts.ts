const CENTS_PER_DOLLAR = 100;
const BASIS_POINTS_PER_PERCENT = 100;
const AMOUNT_PATTERN = /^\$?\s*(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;

const currencyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** Parses typed dollars such as `1,250.00` or `$210.5` without floating point. Returns null for other text. */
export function parseCents(text: string): number | null {
  const [, dollars = '', cents = ''] = AMOUNT_PATTERN.exec(text.trim()) ?? [];
  if (dollars === '' && cents === '') {
    return null;
  }
  return Number(dollars.replaceAll(',', '')) * CENTS_PER_DOLLAR + Number(cents.padEnd(2, '0'));
}

/** Formats 125000 as `$1,250.00`. */
export function formatCents(cents: number): string {
  const sign = cents < 0 ? '−' : '';
  return sign + currencyFormat.format(Math.abs(cents) / CENTS_PER_DOLLAR);
}

/** Formats money in as `+$175.00`, and money out as `−$175.00`. */
export function formatSignedCents(cents: number): string {
  return `${cents > 0 ? '+' : ''}${formatCents(cents)}`;
}

/** Formats a headline figure: 285000 is `$2,850`, and 285050 keeps its cents. */
export function formatCentsCompact(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}

export function roundToDollars(cents: number): number {
  return Math.round(cents / CENTS_PER_DOLLAR) * CENTS_PER_DOLLAR;
}

/** Formats 285049 as `$2,850`. */
export function formatWholeDollars(cents: number): string {
  return formatCentsCompact(roundToDollars(cents));
}

/** Formats `cents` as the initial text of an amount field, which draws its own dollar sign. */
export function formatCentsForInput(cents: number): string {
  return formatCents(cents).replace('$', '');
}

/** Formats a negative `balanceCents` as `$75.50 credit`. */
export function formatBalance(balanceCents: number): string {
  return balanceCents < 0 ? `${formatCents(-balanceCents)} credit` : formatCents(balanceCents);
}

export function sumCents(amountsCents: number[]): number {
  return amountsCents.reduce((totalCents, amountCents) => totalCents + amountCents, 0);
}

/** Parses a typed percentage such as `3.5` or `5%` to basis points, which are to a percent as cents are to a dollar. */
export function parseBasisPoints(text: string): number | null {
  return text.includes('$') ? null : parseCents(text.replace(/%\s*$/, ''));
}

/** Formats 350 as `3.5%`. */
export function formatPercentage(basisPoints: number): string {
  return `${basisPoints / BASIS_POINTS_PER_PERCENT}%`;
}

/** Splits `totalCents` in proportion to the integer `weights`, by largest remainder with ties in order. */
export function splitCents(totalCents: number, weights: (number | bigint)[]): number[] {
  const totalWeight = weights.reduce<bigint>((sum, weight) => sum + BigInt(weight), BigInt(0));
  const parts = weights.map((weight) => {
    const product = BigInt(totalCents) * BigInt(weight);
    return { cents: Number(product / totalWeight), remainder: product % totalWeight };
  });
  const leftoverCents = totalCents - sumCents(parts.map((part) => part.cents));
  const sortedParts = [...parts].sort((first, second) => Number(second.remainder - first.remainder));
  const roundedUpParts = new Set(sortedParts.slice(0, leftoverCents));
  return parts.map((part) => (roundedUpParts.has(part) ? part.cents + 1 : part.cents));
}
