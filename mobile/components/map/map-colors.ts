import { colors } from '@/constants/theme';

/** The ground is dimmer than any pin, on phones and in a browser alike. */
export const mapColors = {
  land: '#0E101A',
  water: '#0B1B30',
  shore: '#17304D',
  boundary: '#23273A',
  road: '#1E2233',
  freeway: '#343A55',
  label: '#858CA5',
  radiusLine: `${colors.glow}99`,
  radiusFill: `${colors.action}0F`,
  /** Solid, so that no road shows through a price. */
  cheapPill: '#10302B',
  pillEdge: '#596080',
} as const;
