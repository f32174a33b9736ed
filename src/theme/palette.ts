export type Tone = 'primary' | 'danger' | 'success' | 'warning' | 'info';

export const lightPalette = {
  background: '#F7F8FA',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  mutedSurface: '#F3F4F6',
  border: '#E5E7EB',
  track: '#E5E7EB',
  text: '#17181C',
  secondaryText: '#5B6270',
  /** Text and icons on a solid tone. */
  onTone: '#FFFFFF',
  primary: '#4F46E5',
  primaryTint: '#EEF2FF',
  danger: '#C81E1E',
  dangerTint: '#FEF2F2',
  success: '#047857',
  successTint: '#ECFDF5',
  warning: '#A14A08',
  warningTint: '#FEF3C7',
  info: '#0369A1',
  infoTint: '#E0F2FE',
  classHeader: '#4F46E5',

  // These surfaces are dark in both themes.
  brand: '#4F46E5',
  captureBanner: '#DC2626',
  viewfinder: '#1F242D',
  stage: '#000000',
  stageControl: '#1F242D',
  onDark: '#FFFFFF',
  onDarkSecondary: '#B4BAC5',
  onDarkFill: 'rgba(255, 255, 255, 0.14)',
  onDarkSuccess: '#6EE7B7',
  onDarkWarning: '#FCD34D',
  scrim: 'rgba(0, 0, 0, 0.55)',
  shadow: 'rgba(15, 17, 21, 0.2)',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  ...lightPalette,
  background: '#0F1115',
  surface: '#171A21',
  raisedSurface: '#232833',
  mutedSurface: '#1F242D',
  border: '#292E38',
  track: '#3A4150',
  text: '#F5F7FA',
  secondaryText: '#9CA3AF',
  onTone: '#0F1115',
  primary: '#818CF8',
  primaryTint: '#1E2342',
  danger: '#F87171',
  dangerTint: '#2C1B1D',
  success: '#34D399',
  successTint: '#162C23',
  warning: '#FBBF24',
  warningTint: '#2D2614',
  info: '#38BDF8',
  infoTint: '#12283A',
  classHeader: '#312E81',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};
