// The camera is dark in both themes.
const camera = {
  camera: '#120D0B',
  'camera-glass': '#120D0BB3',
  'on-camera': '#FFFDFA',
};

// Every text colour keeps a contrast of 4.5 on all three surfaces and all five tints.
const light = {
  canvas: '#FBF6EF',
  surface: '#FFFDFA',
  inset: '#F2EADF',
  strong: '#231813',
  body: '#43362E',
  muted: '#6A5D54',
  accent: '#A9461D',
  'accent-tint': '#FCEADF',
  success: '#48633C',
  'success-tint': '#E8F0E2',
  danger: '#AC2B35',
  'danger-tint': '#FCE7E6',
  warning: '#7D5A08',
  'warning-tint': '#FBF0D2',
  info: '#2F6280',
  'info-tint': '#E3EFF6',
  'on-fill': '#FFFDFA',
  control: '#8C7E73',
  separator: '#E5DCD0',
  scrim: '#00000066',
  ...camera,
};

type Palette = typeof light;
export type ColorName = keyof Palette;
export type Hue = 'accent' | 'success' | 'danger' | 'warning' | 'info';

const dark: Palette = {
  canvas: '#18120F',
  surface: '#241C18',
  inset: '#312722',
  strong: '#F8F1E8',
  body: '#E2D7CB',
  muted: '#B5A79A',
  accent: '#F0966A',
  'accent-tint': '#40251A',
  success: '#A5C493',
  'success-tint': '#25311F',
  danger: '#F59A9A',
  'danger-tint': '#43201F',
  warning: '#E5BF62',
  'warning-tint': '#392D12',
  info: '#8FC1DE',
  'info-tint': '#1B2E39',
  'on-fill': '#18120F',
  control: '#8A7B6F',
  separator: '#3D322B',
  scrim: '#000000A6',
  ...camera,
};

export const palettes = { light, dark };
