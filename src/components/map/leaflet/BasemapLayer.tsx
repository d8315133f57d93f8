import { GridLayer, type Coords } from 'leaflet';
import { useContext, useEffect } from 'react';
import { useMap } from 'react-leaflet';

import { MAP_PALETTES, type MapPalette } from '../../../theme/mapColors';
import { ColorSchemeContext } from '../../../theme/theme';
import { renderTile } from '../basemap/renderTile';
import { TILE_SIZE } from '../basemap/tile';

class CanvasTileLayer extends GridLayer {
  private readonly palette: MapPalette;

  constructor(palette: MapPalette) {
    super({ tileSize: TILE_SIZE, updateWhenIdle: false, updateWhenZooming: false });
    this.palette = palette;
  }

  protected override createTile(coords: Coords): HTMLElement {
    return renderTile(coords, this.palette);
  }
}

/** Draws the city from the bundled place data. No tile server is involved. */
export function BasemapLayer() {
  const map = useMap();
  const colorScheme = useContext(ColorSchemeContext);

  useEffect(() => {
    const layer = new CanvasTileLayer(MAP_PALETTES[colorScheme]).addTo(map);
    return () => void layer.remove();
  }, [map, colorScheme]);

  return null;
}
