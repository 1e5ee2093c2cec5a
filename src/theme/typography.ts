import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';

export const fontAssets = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Figtree_800ExtraBold,
  JetBrainsMono_500Medium,
};

/** One family per weight: Android ignores `fontWeight` on a font that is loaded at run time. */
export const fonts = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
  mono: 'JetBrainsMono_500Medium',
} as const;

export const textVariants = {
  hero: { fontFamily: fonts.extraBold, fontSize: 42, lineHeight: 48, letterSpacing: -1 },
  display: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 35, letterSpacing: -0.5 },
  title: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
  monoLarge: { fontFamily: fonts.mono, fontSize: 20, lineHeight: 26 },
} as const;

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 2;
/** For bars whose items share one row, and which cannot scroll or wrap. */
export const MAX_BAR_FONT_SCALE = 1.2;
