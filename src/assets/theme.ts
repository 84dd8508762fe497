export interface Palette {
  background: string;
  barBackground: string;
  surface: string;
  raisedSurface: string;
  border: string;
  /** Outline of filled controls and cards, where the fill alone is too faint to see. */
  surfaceBorder: string;
  text: string;
  secondaryText: string;
  accent: string;
  /** Fill of primary buttons. In red mode they are outlined, to emit less light. */
  accentFill: string;
  textOnAccent: string;
  warning: string;
  danger: string;
  /** Dims the screen behind dialogs and the drawer. */
  scrim: string;
  mapBackground: string;
  grid: string;
  wall: string;
  splay: string;
  water: string;
}

export interface Theme {
  colorScheme: 'light' | 'dark';
  /** In red mode no pixel may have green or blue above 48, which rules out most system controls. */
  isRed: boolean;
  colors: Palette;
}

export const THEMES: Record<'off' | 'dark' | 'red', Theme> = {
  dark: {
    colorScheme: 'dark',
    isRed: false,
    colors: {
      background: '#0E2432',
      barBackground: '#05121A',
      surface: '#243844',
      raisedSurface: '#31444F',
      border: '#3F4C54',
      surfaceBorder: 'transparent',
      text: '#FFFFFF',
      secondaryText: '#B4C0CB',
      accent: '#36B97C',
      accentFill: '#36B97C',
      textOnAccent: '#05121A',
      warning: '#FFB020',
      danger: '#FF9A90',
      scrim: 'rgba(2, 8, 12, 0.72)',
      mapBackground: '#08171F',
      grid: '#12293A',
      wall: '#DCE5EC',
      splay: '#3E5360',
      water: '#4FB6EE',
    },
  },
  off: {
    colorScheme: 'light',
    isRed: false,
    colors: {
      background: '#EEF2F4',
      barBackground: '#DDE4E8',
      surface: '#FFFFFF',
      raisedSurface: '#FFFFFF',
      border: '#C3CDD4',
      surfaceBorder: '#DDE4E8',
      text: '#0E2432',
      secondaryText: '#4A5B66',
      accent: '#116B43',
      accentFill: '#116B43',
      textOnAccent: '#FFFFFF',
      warning: '#8A5000',
      danger: '#B3261E',
      scrim: 'rgba(14, 36, 50, 0.5)',
      mapBackground: '#FAFAF7',
      grid: '#E4E8E6',
      wall: '#1B2B35',
      splay: '#B5BFC6',
      water: '#1A6E9C',
    },
  },
  red: {
    colorScheme: 'dark',
    isRed: true,
    colors: {
      background: '#000000',
      barBackground: '#000000',
      surface: '#160000',
      raisedSurface: '#220000',
      border: '#5A0000',
      surfaceBorder: '#5A0000',
      text: '#FF2A1A',
      secondaryText: '#F51A10',
      accent: '#FF2A1A',
      accentFill: '#220000',
      textOnAccent: '#FF2A1A',
      warning: '#FF2A1A',
      danger: '#FF2A1A',
      scrim: 'rgba(0, 0, 0, 0.8)',
      mapBackground: '#000000',
      grid: '#1C0000',
      wall: '#C81008',
      splay: '#4A0000',
      water: '#C81008',
    },
  },
};

export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const GUTTER = 20;
export const RADIUS = 10;
export const CONTROL_HEIGHT = 58;
export const MIN_TOUCH_SIZE = 48;
/** Lists and forms are centred at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 680;
export const MAX_FONT_SCALE = 1.3;
