import { OPENSTREETMAP_COPYRIGHT_URL } from './map';

export const dataCreditsText = {
  introduction:
    'Las direcciones y los mapas de Apapacho usan datos abiertos. Los simplificamos y adaptamos, y quienes los publican no respaldan esta app.',
  sources: [
    {
      name: '© OpenStreetMap contributors',
      credit: 'Calles, números, parques y cuerpos de agua. Licencia ODbL 1.0.',
      url: OPENSTREETMAP_COPYRIGHT_URL,
    },
    {
      name: '© OpenMapTiles',
      credit: 'Clasificación de las vialidades. Licencia CC BY 4.0.',
      url: 'https://creativecommons.org/licenses/by/4.0/',
    },
    {
      name: 'INEGI',
      credit:
        'Fuente: INEGI, Marco Geoestadístico y Directorio Estadístico Nacional de Unidades Económicas (DENUE); SEDATU, CONAPO e INEGI, delimitaciones metropolitanas 2015 y 2020.',
      url: 'https://www.inegi.org.mx/inegi/terminos.html',
    },
    {
      name: 'Gobierno de la Ciudad de México',
      credit:
        'Catálogo de colonias, Portal de Datos Abiertos de la Ciudad de México; GTFS de la Ciudad de México, SEMOVI. Licencia CC BY 4.0.',
      url: 'https://creativecommons.org/licenses/by/4.0/',
    },
    {
      name: 'Correos de México',
      credit: 'Ubicación de códigos postales en México, datos.gob.mx. Libre Uso MX.',
      url: 'https://datos.gob.mx/libreusomx',
    },
  ],
};
