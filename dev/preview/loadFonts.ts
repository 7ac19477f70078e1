import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { loadAsync } from 'expo-font';

import { FONTS } from '../../src/ui/tokens';

/** Loads the fonts that the iOS build embeds, under the same PostScript names. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONTS.regular]: Figtree_400Regular,
    [FONTS.semibold]: Figtree_600SemiBold,
    [FONTS.bold]: Figtree_700Bold,
    [FONTS.serif]: SourceSerif4_600SemiBold,
  });
}
