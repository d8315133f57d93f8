export const tabOwnershipText = {
  title: 'Apapacho se abrió en otra pestaña',
  message: 'Para no perder ningún mensaje, funciona en una pestaña a la vez.',
  reclaim: 'Usar aquí',
};
