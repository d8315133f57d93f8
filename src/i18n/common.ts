import type { DogSize } from '../../domain/dog';
import type { Service } from '../../domain/schedule';
import { formatAge, formatCount } from './format';

export const commonText = {
  appName: 'Apapacho',
  tagline: 'Tu perro, en casa de alguien de confianza.',
  back: 'Volver',
  close: 'Cerrar',
  cancel: 'Cancelar',
  save: 'Guardar',
  invalidForm: 'Revisa los datos marcados.',
  retry: 'Reintentar',
  loading: 'Cargando',
  showMore: 'Ver más',
  optional: (label: string) => `${label} (opcional)`,
  decrease: (label: string) => `Disminuir: ${label}`,
  increase: (label: string) => `Aumentar: ${label}`,
  offlineBanner: 'Sin conexión. Ves lo último que se guardó.',
  offlineTitle: 'Sin conexión',
  loadFailedTitle: 'No pudimos cargar esto',
  lastUpdate: (ageMs: number) => `Última actualización ${formatAge(ageMs)}`,
  services: {
    boarding: 'Hospedaje',
    daycare: 'Guardería',
    walk: 'Paseo',
  } satisfies Record<Service, string>,
  serviceUnits: {
    boarding: 'por noche',
    daycare: 'por hora',
    walk: 'por 30 min',
  } satisfies Record<Service, string>,
  dogSizes: { small: 'Chico', medium: 'Mediano', large: 'Grande' } satisfies Record<
    DogSize,
    string
  >,
  rating: {
    none: 'Sin reseñas aún',
    describe: (average: number, count: number) =>
      `${average.toFixed(1)} de 5 estrellas, ${formatCount(count, 'reseña')}`,
  },
  calendar: {
    weekdayInitials: ['L', 'M', 'M', 'J', 'V', 'S', 'D'],
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
  },
  photo: {
    take: 'Tomar foto',
    choose: 'Elegir foto',
    uploading: 'Espera a que terminen de subir tus fotos.',
    tooMany: (limit: number) =>
      `Solo se ${limit === 1 ? 'agregó' : 'agregaron'} ${formatCount(limit, 'foto')}: es el máximo.`,
  },
  discard: {
    title: '¿Salir sin guardar?',
    message: 'Se perderán los cambios que hiciste.',
    confirmLabel: 'Salir sin guardar',
    cancelLabel: 'Seguir editando',
  },
  support: {
    label: 'Soporte por WhatsApp',
    message: 'Hola, necesito ayuda con Apapacho.',
    bookingMessage: (reference: string, bookingId: string) =>
      `Hola, necesito ayuda con mi reserva ${reference} (ID ${bookingId}).`,
  },
  crash: {
    title: 'Algo salió mal',
    message: 'Tus datos están a salvo. Vuelve a intentarlo.',
  },
  unconfigured: {
    title: 'Apapacho aún no está disponible',
    message: 'Esta versión no está conectada a un servidor, así que no es posible iniciar sesión.',
  },
  tabs: {
    Home: 'Inicio',
    Search: 'Buscar',
    Today: 'Hoy',
    Calendar: 'Calendario',
    Bookings: 'Reservas',
    Inbox: 'Mensajes',
    Profile: 'Perfil',
    Admin: 'Admin',
  },
  unreadTab: (label: string, count: number) => `${label}, ${count} sin leer`,
};
