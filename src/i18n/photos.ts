export const photoText = {
  viewer: 'Visor de fotos',
  position: (index: number, count: number) => `${index + 1} de ${count}`,
  describe: (index: number, count: number) => `Foto ${index + 1} de ${count}`,
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
};
