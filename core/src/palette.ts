/**
 * The colours of the app and of the server's own pages. A plain name such as `primary` passes
 * WCAG AA as text on the background and the surface; a `Fill` is for shapes and charts, and a
 * `Tint` is a ground for text of the same name.
 */
export const lightPalette = {
  background: '#f8f5f2',
  surface: '#ffffff',
  border: '#e2e2e2',
  text: '#3d405b',
  quiet: '#616b80',
  primary: '#3563d1',
  secondary: '#6f52c4',
  accent: '#b8500a',
  success: '#0b7a53',
  warning: '#8a6100',
  error: '#c23b3b',
  primaryFill: '#5d8bf4',
  secondaryFill: '#8a70d6',
  successFill: '#34d399',
  warningFill: '#f4b740',
  errorFill: '#e57373',
  primaryTint: '#eaf0fe',
  successTint: '#e4f8ef',
  warningTint: '#fdf3dc',
  errorTint: '#fdf0f0',
  shadow: '#3d405b14',
  overlay: '#00000080',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  background: '#0f1117',
  surface: '#181b24',
  border: '#2a2d36',
  text: '#f8f9fa',
  quiet: '#b0b7c3',
  primary: '#6ea8fe',
  secondary: '#a58cff',
  accent: '#ff8b3d',
  success: '#3ddc97',
  warning: '#f4c04e',
  error: '#ef5350',
  primaryFill: '#6ea8fe',
  secondaryFill: '#a58cff',
  successFill: '#3ddc97',
  warningFill: '#f4c04e',
  errorFill: '#ef5350',
  primaryTint: '#1a2538',
  successTint: '#132a25',
  warningTint: '#2b2515',
  errorTint: '#271519',
  shadow: '#00000066',
  overlay: '#000000b3',
};
