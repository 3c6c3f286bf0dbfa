/** Each tone has a `-text` shade that reaches 4.5:1 and a `-tint` fill. A plain name is for graphics. */
const light = {
  page: '#F8F9FB',
  card: '#FFFFFF',
  outline: '#E5E7EB',
  ink: '#1E1E1E',
  scrim: '#00000080',
  shadow: '#00000026',
  'on-fill': '#FFFFFF',
  'accent-fill': '#428269',
  'danger-fill': '#D11212',
  muted: '#A3A3A3',
  'muted-text': '#707070',
  'muted-tint': '#F5F5F5',
  accent: '#4F9D7E',
  'accent-text': '#3D7861',
  'accent-tint': '#E5F3EE',
  success: '#22C55E',
  'success-text': '#16813E',
  'success-tint': '#DCFCE7',
  'warning-text': '#9B6306',
  'warning-tint': '#FEF3C7',
  danger: '#EF4444',
  'danger-text': '#D11212',
  'danger-tint': '#FEE2E2',
  'info-text': '#0B5FE8',
  'info-tint': '#DBEAFE',
  lavender: '#9B9FCE',
  sand: '#E8D4B8',
};

const dark: typeof light = {
  ...light,
  page: '#0F0F0F',
  card: '#181818',
  outline: '#3A3A3A',
  ink: '#FAFAFA',
  scrim: '#000000B3',
  muted: '#707070',
  'muted-text': '#A3A3A3',
  'muted-tint': '#272727',
  'accent-text': '#5BAD8C',
  'accent-tint': '#1A3C2E',
  'success-text': '#22C55E',
  'success-tint': '#1E3C28',
  'warning-text': '#F59E0B',
  'warning-tint': '#3C2D0F',
  'danger-text': '#EF4A4A',
  'danger-tint': '#3C1010',
  'info-text': '#60A5FA',
  'info-tint': '#192841',
};

export const palettes = { light, dark };

export type ColorName = keyof typeof light;

export type Tone = 'muted' | 'accent' | 'success' | 'warning' | 'danger' | 'info';
