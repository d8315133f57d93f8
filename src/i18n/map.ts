export const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export const mapText = {
  loading: 'Cargando el mapa…',
  loadFailed: 'No pudimos cargar el mapa. Revisa tu conexión.',
  unavailable: 'El mapa no está disponible en esta versión.',
  openMapsApp: 'Abrir en tu app de mapas',
  zoomIn: 'Acercar el mapa',
  zoomOut: 'Alejar el mapa',
  openStreetMapCredit: '© OpenStreetMap contributors',
  otherCredits: ' · INEGI · Gobierno de la CDMX',
};
