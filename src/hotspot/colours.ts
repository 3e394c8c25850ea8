/** What a shop or a plan can be painted in: `deep` under white letters, and `bright` under dark ones. */
export const COLOURS = {
  violet: { deep: '#3B1A8F', bright: '#CDB9FF' },
  blue: { deep: '#0B4AA2', bright: '#9CCBFF' },
  teal: { deep: '#005F66', bright: '#7FE0DA' },
  green: { deep: '#14612E', bright: '#A6E58A' },
  yellow: { deep: '#6B4E00', bright: '#FFE45C' },
  orange: { deep: '#9A3A00', bright: '#FFAE70' },
  red: { deep: '#A3122B', bright: '#FF9F9A' },
  pink: { deep: '#961563', bright: '#FFB3DC' },
};

export type Colour = keyof typeof COLOURS;

/** Undefined for none, and for one that a later version has added. */
export function readColour(name: string | undefined): Colour | undefined {
  return name !== undefined && Object.hasOwn(COLOURS, name) ? (name as Colour) : undefined;
}
