// Importing MD3LightTheme or MD3DarkTheme would put all of Paper in the bundle.
import { configureFonts, DefaultTheme } from 'react-native-paper';

export const FONTS = {
  regular: 'Barlow_400Regular',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
};

export const RADIUS = 12;
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const TOUCH_SIZE = { minimum: 48, button: 52, primary: 58, timer: 72 };

export const STATUS_TONES = {
  ready: 'primary',
  in_progress: 'success',
  finished: 'muted',
  invoiced: 'muted',
};

// A tone is a colour with a matching `…Container` background.
const LIGHT_COLORS = {
  bar: '#0A3D62',
  primary: '#0A4F80',
  primaryContainer: '#E3EEFB',
  onTone: '#FFFFFF',
  background: '#F1F4F7',
  surface: '#FFFFFF',
  text: '#12202B',
  muted: '#4C5D6B',
  mutedContainer: '#E4E9EE',
  divider: '#D3DCE4',
  travel: '#1565C0',
  travelContainer: '#E3EEFB',
  work: '#1B7340',
  workContainer: '#E2F3E8',
  break: '#955500',
  breakContainer: '#FDF0DA',
  error: '#B3261E',
  errorContainer: '#FCE9E7',
};

const DARK_COLORS = {
  bar: '#12293B',
  primary: '#8CC8F5',
  primaryContainer: '#15304D',
  onTone: '#0D151C',
  background: '#0D151C',
  surface: '#18242E',
  text: '#E8EEF3',
  muted: '#A3B3C0',
  mutedContainer: '#283642',
  divider: '#33434F',
  travel: '#86BBF7',
  travelContainer: '#15304D',
  work: '#74D39B',
  workContainer: '#153524',
  break: '#F4BE63',
  breakContainer: '#3A2C10',
  error: '#FFB4AB',
  errorContainer: '#46201D',
};

function createTheme(colors, { dark }) {
  return {
    ...DefaultTheme,
    dark,
    // The toolbar behind the status bar is dark blue in both themes.
    statusBarStyle: 'light',
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      onBar: '#FFFFFF',
      onBarMuted: '#C9D9E6',
      barContainer: '#FFFFFF24',
      backdrop: '#000000A6',
      warning: colors.break,
      warningContainer: colors.breakContainer,
      success: colors.work,
      successContainer: colors.workContainer,
      onPrimary: colors.onTone,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
    },
  };
}

export const lightTheme = createTheme(LIGHT_COLORS, { dark: false });
export const darkTheme = createTheme(DARK_COLORS, { dark: true });
