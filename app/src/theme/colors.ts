const LIGHT_COLORS = {
  background: '#F2F2F7',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  'input-background': '#E5E5EA',
  border: '#C7C7CC',
  separator: '#DCDCE1',
  scrim: 'rgba(0, 0, 0, 0.45)',
  foreground: '#111114',
  'muted-foreground': '#606066',
  primary: '#0A6CF0',
  'on-primary': '#FFFFFF',
  link: '#005BD1',
  selection: 'rgba(10, 108, 240, 0.11)',
  highlight: '#FFE58A',
  'highlight-active': '#FFB340',
  recording: '#DC2F26',
  success: '#1B7434',
  warning: '#8F4C00',
  'warning-surface': '#F6E7D1',
  'meter-warning': '#E07F00',
  danger: '#C42017',
  'danger-surface': '#FBE4E2',
  'ai-accent': '#5148D0',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: ThemeColors = {
  background: '#1C1C1E',
  card: '#2C2C2E',
  raised: '#5A5A5E',
  'input-background': '#3A3A3C',
  border: '#5A5A5E',
  separator: '#444447',
  scrim: 'rgba(0, 0, 0, 0.65)',
  foreground: '#FFFFFF',
  'muted-foreground': '#AEAEB4',
  primary: '#0A6CF0',
  'on-primary': '#FFFFFF',
  link: '#62B0FF',
  selection: 'rgba(10, 108, 240, 0.25)',
  highlight: '#6B5A14',
  'highlight-active': '#A85A00',
  recording: '#DC2F26',
  success: '#3FD466',
  warning: '#FFA929',
  'warning-surface': '#3D2F1B',
  'meter-warning': '#FFA929',
  danger: '#FF8078',
  'danger-surface': '#422624',
  'ai-accent': '#AEA9FF',
};

/** The only source of colour values. tailwind.config.js derives its class names from these keys. */
export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
