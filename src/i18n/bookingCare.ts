export const careCardText = {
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
