import type { FontWeight } from './fonts';

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, left: 64, top: 56, bottom: 724, footerTop: 742 } as const;
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.left;
/** Where a page is folded for a #10 envelope, from its top. */
export const FOLD_TOPS = [PAGE.height / 3, (2 * PAGE.height) / 3] as const;

export const SPACING = { small: 4, medium: 8, large: 14, section: 20 } as const;

export const COLORS = {
  text: '#15201B',
  textMuted: '#56625C',
  primary: '#14634B',
  primaryLight: '#9CCDB6',
  primarySoft: '#E0EFE7',
  hero: '#103F32',
  border: '#D5D8D0',
  background: '#F5F5F1',
} as const;

export interface TextStyle {
  weight: FontWeight;
  size: number;
  lineHeight: number;
  color: string;
}

export const TEXT_STYLES = {
  sender: { weight: 'bold', size: 18, lineHeight: 24, color: COLORS.hero },
  title: { weight: 'bold', size: 20, lineHeight: 27, color: COLORS.text },
  subtitle: { weight: 'regular', size: 12, lineHeight: 18, color: COLORS.textMuted },
  highlight: { weight: 'bold', size: 14, lineHeight: 20, color: COLORS.hero },
  heading: { weight: 'bold', size: 11.5, lineHeight: 18, color: COLORS.primary },
  body: { weight: 'regular', size: 10.5, lineHeight: 15, color: COLORS.text },
  address: { weight: 'regular', size: 10.5, lineHeight: 13.5, color: COLORS.text },
  strong: { weight: 'bold', size: 10.5, lineHeight: 15, color: COLORS.text },
  label: { weight: 'regular', size: 10.5, lineHeight: 15, color: COLORS.textMuted },
  caption: { weight: 'regular', size: 9, lineHeight: 13, color: COLORS.textMuted },
  tableHeader: { weight: 'bold', size: 9, lineHeight: 13, color: COLORS.hero },
  tableCell: { weight: 'regular', size: 9.5, lineHeight: 13, color: COLORS.text },
  tableTotal: { weight: 'bold', size: 9.5, lineHeight: 13, color: COLORS.text },
  tableHeading: { weight: 'bold', size: 9.5, lineHeight: 13, color: COLORS.primary },
  compactCell: { weight: 'regular', size: 8.5, lineHeight: 12, color: COLORS.text },
  compactTotal: { weight: 'bold', size: 8.5, lineHeight: 12, color: COLORS.text },
  axis: { weight: 'regular', size: 8, lineHeight: 11, color: COLORS.textMuted },
} as const satisfies Record<string, TextStyle>;
