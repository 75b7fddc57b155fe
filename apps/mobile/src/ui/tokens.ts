import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#F5F5F1',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEDE8',
  surfaceRaised: '#FFFFFF',
  border: '#E1E3DD',
  inputBorder: '#7F8A84',
  text: '#15201B',
  textMuted: '#56625C',
  primary: '#14634B',
  onPrimary: '#FFFFFF',
  primarySoft: '#E0EFE7',
  primaryMuted: '#6B9A88',
  hero: '#103F32',
  onHero: '#FFFFFF',
  onHeroMuted: '#B9D6CA',
  accent: '#D9F08B',
  onAccent: '#12301F',
  danger: '#B3261E',
  dangerSoft: '#FCE9E6',
  warning: '#855200',
  warningSoft: '#FCF0D6',
  info: '#1D5AA6',
  infoSoft: '#E4EEFB',
  toast: '#15201B',
  scrim: '#0E131180',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0E1311',
  surface: '#19201D',
  surfaceMuted: '#242D29',
  surfaceRaised: '#45534C',
  border: '#2B3530',
  text: '#EDF2EF',
  textMuted: '#A2B0A9',
  primary: '#6FD3AB',
  onPrimary: '#07261B',
  primarySoft: '#17352A',
  primaryMuted: '#529279',
  hero: '#164838',
  danger: '#FF9D92',
  dangerSoft: '#3D1D1A',
  warning: '#F2C165',
  warningSoft: '#372A10',
  info: '#90BDF7',
  infoSoft: '#172A43',
  toast: '#35423C',
  scrim: '#000000A6',
};

export const tones = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  info: { foreground: 'info', background: 'infoSoft' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radii = { tile: 12, control: 14, card: 18, hero: 24, full: 999 } as const;

export const sizes = {
  control: 52,
  row: 64,
  touchTarget: 44,
  tile: 40,
  smallIcon: 16,
  icon: 20,
  largeIcon: 24,
  border: 1,
  selectedBorder: 2,
} as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** The system's text size setting enlarges no text beyond this, so that a long word fits a small phone. */
export const MAX_FONT_SIZE = 40;

export const textVariants = {
  display: { fontSize: 42, lineHeight: 50, fontFamily: fontFamilies.bold, letterSpacing: -0.84 },
  largeTitle: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.bold, letterSpacing: -0.56 },
  title: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.bold, letterSpacing: -0.44 },
  heading: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.semibold, letterSpacing: -0.17 },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  caption: { fontSize: 14, lineHeight: 19, fontFamily: fontFamilies.regular },
  badge: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.semibold },
  tab: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium },
} as const satisfies Record<string, TextStyle>;
