export interface Colors {
  page: string;
  card: string;
  /** The ground of chips, tracks and placeholders on a card. */
  fill: string;
  separator: string;
  text: string;
  secondary: string;
  accent: string;
  accentSoft: string;
  onAccent: string;
  danger: string;
  dangerSoft: string;
  warning: string;
  warningSoft: string;
  success: string;
}

export const palettes: Record<'light' | 'dark', Colors> = {
  light: {
    page: '#F2F2F7',
    card: '#FFFFFF',
    fill: '#ECECF1',
    separator: '#D4D4DA',
    text: '#111114',
    secondary: '#5F5F67',
    accent: '#006E78',
    accentSoft: '#DAEEF0',
    onAccent: '#FFFFFF',
    danger: '#BE1E22',
    dangerSoft: '#FCE6E5',
    warning: '#875000',
    warningSoft: '#FFF0D4',
    success: '#19703A',
  },
  dark: {
    page: '#000000',
    card: '#1C1C1E',
    fill: '#2F2F33',
    separator: '#3A3A3E',
    text: '#FFFFFF',
    secondary: '#A6A6AE',
    accent: '#4CCFD9',
    accentSoft: '#0D3034',
    onAccent: '#00262A',
    danger: '#FF7D75',
    dangerSoft: '#3A1615',
    warning: '#FFC35C',
    warningSoft: '#35270C',
    success: '#5BD584',
  },
};

/** Grounds of icon tiles, the same in both schemes. */
export const tints = {
  teal: '#00848F',
  blue: '#1F6FEB',
  orange: '#D9600F',
  purple: '#8250DF',
  pink: '#D1336F',
  green: '#22863A',
} as const;

export const ON_TINT = '#FFFFFF';

/** Dark enough for white text over a white picture. */
export const SCRIM = 'rgba(0, 0, 0, 0.65)';

export type Tint = keyof typeof tints;
