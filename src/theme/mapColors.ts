import type { ColorScheme } from './theme';

const light = {
  land: '#EBEDE5',
  campus: '#E2E0D5',
  park: '#C5E5C4',
  water: '#B4D9EA',
  street: { fill: '#FFFFFF', casing: '#DEE1D7' },
  avenue: { fill: '#FFFFFF', casing: '#CDD2C5' },
  highway: { fill: '#FDEBBE', casing: '#E6CC92' },
  halo: 'rgba(250, 251, 247, 0.9)',
  labels: {
    borough: '#5F6D66',
    district: '#3D4A44',
    neighborhood: '#5F6D66',
    landmark: '#7A5C2E',
    park: '#276B43',
    station: '#A84B0C',
    road: '#55625C',
  },
};

export type MapPalette = typeof light;

const dark: MapPalette = {
  land: '#151F1B',
  campus: '#1D2823',
  park: '#173D2A',
  water: '#16384A',
  street: { fill: '#27342E', casing: '#151F1B' },
  avenue: { fill: '#35453E', casing: '#111A16' },
  highway: { fill: '#57533A', casing: '#111A16' },
  halo: 'rgba(15, 23, 20, 0.9)',
  labels: {
    borough: '#93A49B',
    district: '#CBD7D1',
    neighborhood: '#93A49B',
    landmark: '#D8BF8F',
    park: '#83CFA2',
    station: '#F2A66B',
    road: '#B1C0B8',
  },
};

/** The color tokens of the web basemap. Phones draw their platform's own map. */
export const MAP_PALETTES: Record<ColorScheme, MapPalette> = { light, dark };
