import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { NoteKind } from '../../domain/tracking/feed';
import type { LocationAccess } from '../../domain/tracking/locationAccess';
import { formatAge, formatCount, formatDuration } from './format';

/** `24:05`, `2:24:05`, or `3 días` from a day up. */
export function formatCountdown(durationMs: number): string {
  if (durationMs >= DAY_MS) return formatDuration(durationMs);

  const hours = Math.floor(durationMs / HOUR_MS);
  const clock = [(durationMs % HOUR_MS) / MINUTE_MS, (durationMs % MINUTE_MS) / SECOND_MS]
    .map((value) => String(Math.floor(value)).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${clock}` : clock;
}

const accessProblems: Partial<Record<LocationAccess, { text: string; action: string }>> = {
  servicesOff: {
    text: 'La ubicación de tu teléfono está apagada. Enciéndela en los ajustes.',
    action: 'Abrir ajustes',
  },
  denied: {
    text: 'Apapacho no tiene permiso para usar tu ubicación. Actívalo en los ajustes.',
    action: 'Abrir ajustes',
  },
  browserDenied: {
    text: 'Tu navegador bloqueó la ubicación. Permítela en los ajustes de este sitio.',
    action: 'Ya la permití',
  },
  foregroundPrompt: {
    text: 'Falta tu permiso para usar la ubicación.',
    action: 'Compartir ubicación',
  },
  approximate: {
    text: 'Solo compartes una ubicación aproximada. Activa la ubicación precisa en los ajustes.',
    action: 'Abrir ajustes',
  },
};

export const activeServiceText = {
  start: 'Iniciar servicio',
  startTooEarly: (moment: string) => `Podrás iniciar 1 hora antes: ${moment}`,
  startTooLate: 'El horario de esta reserva ya pasó. Escribe a soporte.',
  startOffline: 'Necesitas conexión para iniciar.',
  startHint: (name: string) =>
    `Inicia cuando ya tengas al perro contigo. Desde ese momento, ${name} verá tu ubicación.`,
  bookingHint: 'Horario, dirección y ganancia',
  careCardTitle: 'Ficha de cuidado',
  end: 'Terminar servicio',
  endConfirmation: {
    title: '¿Terminar el servicio?',
    message: (name: string) =>
      `${name} dejará de ver tu ubicación y recibirá el reporte. No se puede deshacer.`,
    earlyWarning: 'Aún no pasa la mitad del tiempo reservado, así que soporte lo revisará.',
    confirmLabel: 'Sí, terminar',
    cancelLabel: 'Todavía no',
  },
  endQueuedTitle: 'Terminaste el servicio',
  endQueuedText: (name: string) =>
    `Ya no compartes tu ubicación. ${name} recibirá el aviso en cuanto tengas la app abierta con conexión.`,
  countdown: {
    beforeStart: 'Empieza en',
    lateStart: 'Debía empezar hace',
    remaining: 'Tiempo restante',
    overtime: 'Tiempo extra',
    inProgress: 'En curso',
    notStarted: 'Por iniciar',
    startsAt: (moment: string) => `Inicio: ${moment}`,
    endsAt: (moment: string) => `Termina: ${moment}`,
    autoCompletesAt: (moment: string) => `Si no lo terminas, se cerrará solo: ${moment}`,
  },
  updates: {
    title: 'Cuenta cómo va',
    notes: {
      pee: 'Pipí',
      poop: 'Popó',
      water: 'Agua',
      food: 'Comida',
      medication: 'Medicamento',
    } satisfies Record<NoteKind, string>,
    photosAdded: (count: number) => (count === 1 ? 'Foto agregada' : `${count} fotos agregadas`),
    noteAdded: 'Anotado',
    addNote: (label: string) => `Anotar: ${label}`,
  },
  sharing: {
    title: 'Tu ubicación',
    on: (name: string) => `Compartiendo con ${name}`,
    off: (name: string) => `${name} no ve tu ubicación`,
    pausedByWalk: 'En pausa mientras dura tu paseo',
    searching: 'Buscando tu ubicación…',
    lastPoint: (ageMs: number) => `Último punto ${formatAge(ageMs)}`,
    queuedPoints: (count: number) => `${formatCount(count, 'punto')} por enviar`,
    stayHint: 'Se comparte mientras tengas la app abierta, en cualquier pantalla.',
    limitedHint: 'La ruta solo se registra con la app abierta. No bloquees la pantalla.',
    toggle: 'Seguir con el teléfono bloqueado',
    toggleHint: 'La ruta se registra aunque uses otra app.',
    toggleDeniedHint: 'En los ajustes, permite la ubicación siempre.',
    openMap: 'Ver mapa',
    accessProblems,
  },
  explanation: {
    foregroundPrompt: {
      title: 'Comparte tu ubicación',
      reason: (name: string) => `${name} verá en un mapa dónde está su perro mientras lo cuidas.`,
      instruction: 'A continuación, permite el acceso a tu ubicación precisa.',
    },
    backgroundPrompt: {
      title: 'Guarda el teléfono y disfruta el paseo',
      reason: (name: string) =>
        `Para que ${name} vea la ruta completa, Apapacho usa tu ubicación aunque bloquees el teléfono o la app esté cerrada.`,
      instruction: 'A continuación, elige «Permitir siempre» o «Permitir todo el tiempo».',
    },
    duration: { label: 'Cuándo', value: 'Solo durante el servicio. Se detiene al terminarlo.' },
    audience: { label: 'Quién la ve', value: 'Ustedes dos y soporte. Se borra a los 30 días.' },
    accept: 'Continuar',
    decline: 'Ahora no',
  },
};
