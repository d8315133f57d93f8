export const ownerHomeText = {
  greeting: (firstName: string) => `Hola, ${firstName}`,
  question: (dogNames: string[]) => {
    if (dogNames.length > 1) return '¿Qué necesitan tus perros?';
    return `¿Qué necesita ${dogNames[0] ?? 'tu perro'}?`;
  },
  addDog: {
    title: 'Agrega a tu primer perro',
    subtitle: 'Así ves el precio exacto y puedes reservar.',
  },
  paymentDue: {
    title: (name: string) => `${name} aceptó tu solicitud`,
    subtitle: (total: string, deadline: string) => `Paga ${total} antes de ${deadline}`,
  },
  bookingsFailed: {
    title: 'No pudimos cargar tus reservas',
    subtitle: 'Toca para intentar de nuevo.',
  },
  nextBooking: 'Tu próxima reserva',
  nearby: {
    title: 'Cerca de ti',
    titleElsewhere: 'En esta zona',
    showAll: 'Ver todos',
    emptyTitle: 'Aún no hay cuidadores por aquí',
    emptyText: 'Prueba con otra colonia de la ciudad.',
  },
  favorites: 'Tus favoritos',
  bookAgain: {
    title: 'Reservar de nuevo',
    label: (name: string, details: string) => `Reservar de nuevo con ${name}, ${details}`,
  },
  from: 'desde',
  promises: {
    verified: 'Identidad verificada',
    atHome: 'En casa y sin jaulas',
    live: 'Fotos y mapa en vivo',
  },
};
