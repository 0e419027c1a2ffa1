import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { FONTS } from './theme.js';

const FONT_ASSETS = {
  [FONTS.regular]: Barlow_400Regular,
  [FONTS.semiBold]: Barlow_600SemiBold,
  [FONTS.bold]: Barlow_700Bold,
  ...MaterialCommunityIcons.font,
};

export default FONT_ASSETS;
