export interface Palette {
  page: string;
  card: string;
  raised: string;
  cardBorder: string;
  /** Outlines of fields and buttons: 3:1 or more against `card` and `page`. */
  outline: string;
  divider: string;
  text: string;
  muted: string;
  gold: string;
  goldTint: string;
  /** Off time, and nothing else. */
  off: string;
  offTint: string;
  onOff: string;
  /** Emergency and delete, and nothing else. */
  danger: string;
  scrim: string;
}

export const GOLD_GRADIENT = ['#D4A843', '#B8922F'] as const;
export const ON_GOLD = '#0D0F1A';
export const DANGER_FILL = '#B01E1E';
export const ON_DANGER = '#FFFFFF';

export const PALETTES = {
  dark: {
    page: '#0D0F1A',
    card: '#1A1D2E',
    raised: '#222639',
    cardBorder: 'rgba(212, 168, 67, 0.22)',
    outline: '#767C99',
    divider: '#33384F',
    text: '#FFFFFF',
    muted: '#B8B8B8',
    gold: '#E8C468',
    goldTint: '#332E26',
    off: '#8FB8FF',
    offTint: '#1B2A4D',
    onOff: '#0D0F1A',
    danger: '#FF9B93',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  light: {
    page: '#F5F5F7',
    card: '#FFFFFF',
    raised: '#EAEAEF',
    cardBorder: 'rgba(184, 146, 47, 0.32)',
    outline: '#7C8095',
    divider: '#D9DAE3',
    text: '#1E2761',
    muted: '#4A4D5E',
    gold: '#6F5410',
    goldTint: '#FAF1D9',
    off: '#1F4BA8',
    offTint: '#E2EBFC',
    onOff: '#FFFFFF',
    danger: '#A01818',
    scrim: 'rgba(13, 15, 26, 0.6)',
  },
} as const satisfies Record<'dark' | 'light', Palette>;
