export type TintName = 'council' | 'sacrament' | 'success' | 'neutral' | 'warning' | 'danger' | 'person';

export interface Tint {
  text: string;
  background: string;
  border: string;
}

const lightColors = {
  page: '#f1f5f9',
  card: '#ffffff',
  inset: '#e9eef4',
  /** The selected segment, drawn on `inset`. */
  raised: '#ffffff',
  border: '#e2e8f0',
  outline: '#64748b',
  text: '#0f172a',
  textSecondary: '#475569',
  textMuted: '#5b6b82',
  primary: '#0e7490',
  onPrimary: '#ffffff',
  link: '#0369a1',
  danger: '#b91c1c',
  onDanger: '#ffffff',
  success: '#166534',
  warning: '#92400e',
  header: '#0e7490',
  onHeader: '#ffffff',
  /** The snackbar and the offline pill. */
  inverse: '#0f172a',
  onInverse: '#f8fafc',
  inverseAccent: '#7dd3fc',
  /** The page behind the sign-in card. */
  navy: '#0f172a',
  onNavy: '#e2e8f0',
  /** A checked box, whose check mark is always white. */
  checkbox: '#0e7490',
  switchThumb: '#ffffff',
  scrim: 'rgba(15, 23, 42, 0.5)',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tints: Record<TintName, Tint>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: {
    council: { text: '#0e7490', background: '#e0f1f5', border: '#b5dce6' },
    sacrament: { text: '#6d28d9', background: '#efe9fb', border: '#d9ccf5' },
    success: { text: '#166534', background: '#dcfce7', border: '#ade8c2' },
    neutral: { text: '#475569', background: '#eef1f5', border: '#d5dce6' },
    warning: { text: '#92400e', background: '#fef3c7', border: '#f5dc8c' },
    danger: { text: '#b91c1c', background: '#fef2f2', border: '#f9c6c6' },
    person: { text: '#0c4a6e', background: '#e0f2fe', border: '#b6ddf7' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    page: '#0f172a',
    card: '#1e293b',
    inset: '#273449',
    raised: '#42526b',
    border: '#334155',
    outline: '#7c8ba1',
    text: '#f1f5f9',
    textSecondary: '#cbd5e1',
    textMuted: '#94a3b8',
    primary: '#67c7dd',
    onPrimary: '#0f172a',
    link: '#7dd3fc',
    danger: '#fca5a5',
    onDanger: '#0f172a',
    success: '#86efac',
    warning: '#fcd34d',
    header: '#164e63',
    onHeader: '#ffffff',
    inverse: '#3b4a63',
    onInverse: '#f8fafc',
    inverseAccent: '#7dd3fc',
    navy: '#0f172a',
    onNavy: '#e2e8f0',
    checkbox: '#1690b0',
    switchThumb: '#ffffff',
    scrim: 'rgba(2, 6, 23, 0.7)',
  },
  tints: {
    council: { text: '#67c7dd', background: '#123744', border: '#1d5466' },
    sacrament: { text: '#c4b5fd', background: '#2e2557', border: '#473b80' },
    success: { text: '#86efac', background: '#143524', border: '#215438' },
    neutral: { text: '#cbd5e1', background: '#334155', border: '#475569' },
    warning: { text: '#fcd34d', background: '#3d2e0c', border: '#614a15' },
    danger: { text: '#fca5a5', background: '#451a1e', border: '#702b31' },
    person: { text: '#bae6fd', background: '#12354d', border: '#1d5174' },
  },
};
