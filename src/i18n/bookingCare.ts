export const careCardText = {
  title: 'Ficha de cuidado',
  notes: {
    medication: 'Medicamentos',
    diet: 'Alimentación',
    routine: 'Rutina',
    temperament: 'Temperamento',
    vaccines: 'Vacunas',
    vet: 'Veterinario',
    emergencyContact: 'Contacto de emergencia',
  },
  weight: (weightKg: number) => `${weightKg} kg`,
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
