/** The one color table: Tailwind's classes and inline styles both read it. */
export const colors = {
  background: '#121212',
  surface: '#1D1B1B',
  surfaceRaised: '#393434',
  chrome: '#27171D',
  border: '#2F2B2B',
  borderStrong: '#4A4444',
  text: '#F4EFE7',
  textBody: '#D8D1C5',
  textMuted: '#A8A099',
  accent: '#FF7A7F',
  accentFill: '#C62839',
  onAccent: '#FFFFFF',
  note: '#EBB85A',
  mapLand: '#302A28',
  mapWater: '#0F181F',
  mapRiver: '#446073',
} as const;

export type ColorName = keyof typeof colors;

/** Returns the `#RRGGBB` color with the given opacity, from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
