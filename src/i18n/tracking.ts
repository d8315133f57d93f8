import { toDay, toTimeOfDay, type Instant } from '../../domain/time';
import type { NoteKind } from '../../domain/tracking/feed';
import type { TrackingMode } from '../../domain/tracking/trail';
import { formatDateTime, formatDistance } from './format';

/** `18:30` for today, and `vie 15 ene, 18:30` for any other day. */
export function formatMoment(instant: Instant, now: Instant): string {
  return toDay(instant) === toDay(now) ? toTimeOfDay(instant) : formatDateTime(instant);
}

/** `640 m`, `1.8 km` */
export function formatWalkDistance(distanceM: number): string {
  return formatDistance(distanceM, 10);
}

const STALE_TITLE = 'Sin ubicación reciente';

export const trackingText = {
  titles: { activeService: 'Servicio', liveMap: 'Ubicación', report: 'Reporte' },
  writeTo: (name: string) => `Escribir a ${name}`,
  openBooking: 'Ver reserva',
  openReport: 'Ver reporte',
  notification: {
    title: 'Paseo en curso',
    body: 'Apapacho comparte tu ruta hasta que termines el paseo.',
  },
  strip: {
    background: 'Compartiendo la ruta del paseo',
    foreground: 'Compartiendo tu ubicación',
    unavailable: 'Tu ubicación no se está compartiendo',
  } satisfies Record<TrackingMode, string>,
  link: {
    title: (serviceTitle: string) => `${serviceTitle} en curso`,
    openMap: 'Ver en el mapa',
    openService: 'Abrir el servicio',
  },
  inactive: {
    upcomingTitle: 'El servicio aún no empieza',
    upcomingText: 'La ubicación, las fotos y las notas aparecen en cuanto inicia.',
    closedTitle: 'Este servicio no se realizó',
    closedText: 'En la reserva puedes ver qué pasó.',
    endedTitle: 'El servicio terminó',
    endedText: 'La ubicación ya no se comparte. El reporte tiene todo lo que pasó.',
  },
  figures: {
    distance: 'Distancia',
    elapsed: 'Tiempo',
    endsAt: 'Termina',
    duration: 'Duración',
    booked: 'Reservado',
  },
  map: {
    label: 'Mapa del recorrido',
    start: 'Inicio del recorrido',
    end: 'Fin del recorrido',
    live: 'Ubicación actual',
    stale: 'Última ubicación conocida',
    gapHint: 'En los tramos punteados no se registró la ubicación.',
  },
  feed: {
    title: 'Fotos y notas',
    emptyActive: 'Aún no hay fotos ni notas. Aparecerán aquí al momento.',
    emptyEnded: 'No se compartieron fotos ni notas en este servicio.',
    openPhoto: (moment: string) => `Ver foto: ${moment}`,
    morePhotos: 'Ver más fotos',
    moreNotes: 'Ver más notas',
    notes: {
      pee: 'Hizo pipí',
      poop: 'Hizo popó',
      water: 'Tomó agua',
      food: 'Comió',
      medication: 'Tomó su medicamento',
    } satisfies Record<NoteKind, string>,
    removeNote: (note: string) => `Borrar nota: ${note}`,
    removeConfirmation: (note: string) => ({
      title: '¿Borrar esta nota?',
      message: `«${note}» dejará de verse en la reserva.`,
      confirmLabel: 'Borrar nota',
    }),
  },
  unsent: {
    photo: 'Foto',
    end: 'Fin del servicio',
    sending: 'Enviando…',
    queued: 'En cola. Se enviará cuando haya conexión.',
  },
  live: {
    freshness: {
      live: 'En vivo',
      waiting: 'Esperando ubicación',
      stale: 'Sin actualizar',
      disconnected: 'Reconectando',
    },
    recenter: 'Centrar y seguir',
    showRoute: 'Ver todo el recorrido',
    noPoint: 'Aún no llega ninguna ubicación',
    accuracy: (accuracyM: number) => `Precisión de ${formatDistance(Math.max(1, accuracyM), 1)}`,
    notices: {
      limited: {
        title: 'Seguimiento limitado',
        text: (name: string) =>
          `${name} comparte su ubicación solo con la app abierta. La ruta puede tener huecos.`,
      },
      unavailable: {
        title: 'Ubicación desactivada',
        text: (name: string) => `El teléfono de ${name} no está compartiendo su ubicación.`,
      },
      staleWalk: {
        title: STALE_TITLE,
        text: (name: string) =>
          `Puede que ${name} no tenga señal o batería. Si es la señal, la ruta se completará sola cuando vuelva.`,
      },
      staleLimited: {
        title: STALE_TITLE,
        text: (name: string) =>
          `Seguimiento limitado: ${name} comparte su ubicación solo con la app abierta. Puede que haya guardado el teléfono o no tenga señal.`,
      },
      staleStay: {
        title: STALE_TITLE,
        text: (name: string) =>
          `Es normal: ${name} comparte su ubicación solo mientras tiene la app abierta. Si quieres saber cómo va todo, escríbele.`,
      },
      staleDisconnected: {
        title: STALE_TITLE,
        text: (name: string) =>
          `No tienes conexión con Apapacho. En cuanto vuelva, verás lo que ${name} haya compartido.`,
      },
    },
    sendMessage: 'Mensaje',
    feedHint: 'Míralas en la reserva',
  },
  report: {
    pendingTitle: 'El servicio sigue en curso',
    pendingText: 'El reporte estará listo en cuanto termine.',
    caregiver: 'A cargo de',
    startedAt: 'Inició',
    endedAt: 'Terminó',
    automaticEnd: 'Se cerró automáticamente 2 horas después de la hora de término reservada.',
    routeDeleted: 'Por privacidad, el recorrido se borra a los 30 días.',
    routeMissing: 'No se registró la ubicación durante este servicio.',
  },
};
