import { createContext, useContext } from 'react';

export const lightColors = {
  background: '#FAF8F5',
  surface: '#FFFFFF',
  surfaceMuted: '#F0ECE6',
  separator: '#E0DAD2',
  outline: '#8F877F',
  text: '#1C1917',
  textMuted: '#645D57',
  primary: '#14594B',
  primaryTint: '#DFEFE9',
  onPrimary: '#FFFFFF',
  warning: '#854A00',
  warningTint: '#FDF0D5',
  danger: '#B42318',
  dangerTint: '#FCE8E5',
  slate: '#44546A',
  slateTint: '#E6EAF0',
  backdrop: 'rgba(20, 19, 18, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#141312',
  surface: '#201E1C',
  surfaceMuted: '#2B2825',
  separator: '#3A3632',
  outline: '#7C746C',
  text: '#F5F2EE',
  textMuted: '#ABA39B',
  primary: '#6FD0B6',
  primaryTint: '#17352E',
  onPrimary: '#0B2B24',
  warning: '#F2BE6B',
  warningTint: '#3A2C14',
  danger: '#FF9A8F',
  dangerTint: '#40201C',
  slate: '#AEBDD2',
  slateTint: '#272E38',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

/** The phone app provides the palette of the system theme. The booking page provides CSS variables. */
export const ColorsContext = createContext<Colors>(lightColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** A foreground colour and the fill on which it is legible. */
export const TONES = {
  primary: { foreground: 'primary', fill: 'primaryTint' },
  warning: { foreground: 'warning', fill: 'warningTint' },
  danger: { foreground: 'danger', fill: 'dangerTint' },
  slate: { foreground: 'slate', fill: 'slateTint' },
  neutral: { foreground: 'textMuted', fill: 'surfaceMuted' },
} as const satisfies Record<string, { foreground: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;
