const PADDED_FORMAT_PATTERN = /<numFmt (?=[^<>]*numFmtId="(\d+)")[^<>]*formatCode="(0{2,12})"/g;
const CELL_STYLE_PATTERN = /<xf\b(?:[^<>]*numFmtId="(\d+)")?/g;
const STYLED_INTEGER_PATTERN = /<c (r="\w+") s="(\d+)"(?: t="n")?><v>(\d+)(?:\.0)?<\/v>/g;

/** Returns, by style index, the width of a number format such as `000`. */
export function listPaddedWidths(stylesXml: string): (number | undefined)[] {
  const formats = [...stylesXml.matchAll(PADDED_FORMAT_PATTERN)];
  const widthsByFormatId = new Map(formats.map(([, formatId, zeros]) => [formatId, zeros?.length]));
  const [, cellStylesXml = ''] = stylesXml.split('cellXfs', 2);
  return [...cellStylesXml.matchAll(CELL_STYLE_PATTERN)].map(([, formatId]) =>
    widthsByFormatId.get(formatId),
  );
}

/** Rewrites a 7 that is displayed as 007 to that text, since read-excel-file ignores number formats. */
export function padFormattedIntegers(xml: string, paddedWidths: (number | undefined)[]): string {
  return xml.replace(
    STYLED_INTEGER_PATTERN,
    (cellXml, position: string, styleIndex: string, digits: string) => {
      const width = paddedWidths[Number(styleIndex)];
      return width === undefined ? cellXml : `<c ${position} t="str"><v>${digits.padStart(width, '0')}</v>`;
    },
  );
}
