export const careCardText = {
  title: 'Ficha de cuidado',
  noNotes: 'Sin medicamentos ni indicaciones especiales.',
  accessEnded: 'La ficha de cuidado y la dirección ya no están disponibles.',
};

export const careLocationText = {
  atCaregiverHome: (name: string) => `En casa de ${name}, sin jaulas`,
  atOwnHome: 'En tu casa',
  fromOwnerHome: (name: string) => `Sale de casa de ${name}`,
  fromOwnHome: 'Sale de tu casa',
  addressAfterPayment: 'La dirección exacta se comparte cuando la reserva está pagada.',
  directions: 'Cómo llegar',
};
