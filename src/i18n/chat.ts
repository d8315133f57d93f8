import { LIMITS } from '../../domain/limits';
import type { Party } from '../../domain/party';
import { countDaysBetween, toDay, toTimeOfDay, type Day, type Instant } from '../../domain/time';
import { formatCount, formatDay } from './format';

/** `Hoy`, `Ayer`, `vie 15 ene`, or `15 ene 2026` in another year. */
export function formatChatDay(day: Day, now: Instant): string {
  const today = toDay(now);
  const age = countDaysBetween(day, today);
  if (age <= 0) return 'Hoy';
  if (age === 1) return 'Ayer';
  return day.slice(0, 4) === today.slice(0, 4) ? formatDay(day) : formatDay(day, 'd MMM yyyy');
}

/** The time for today's messages, and otherwise the day. */
export function formatInboxTime(sentAt: Instant, now: Instant): string {
  return toDay(sentAt) === toDay(now) ? toTimeOfDay(sentAt) : formatChatDay(toDay(sentAt), now);
}

export const chatText = {
  title: 'Chat',
  you: 'Tú',
  counterpartRoles: { owner: 'Busca cuidado', caregiver: 'Cuida perros' } satisfies Record<
    Party,
    string
  >,
  unreadCount: (count: number) => `${formatCount(count, 'mensaje')} sin leer`,
  inbox: {
    emptyTitle: 'Aún no tienes mensajes',
    emptyText: {
      owner: 'Escribe a un cuidador para acordar comida, medicamentos y rutina antes de reservar.',
      caregiver: 'Cuando alguien te escriba para que cuides a su perro, lo verás aquí.',
    } satisfies Record<Party, string>,
    emptyAction: { owner: 'Buscar cuidadores', caregiver: 'Ver mis reservas' } satisfies Record<
      Party,
      string
    >,
    draft: (text: string) => `Borrador: ${text}`,
  },
  status: { queued: 'En cola', sent: 'Enviado', read: 'Leído', failed: 'No se envió' },
  message: {
    openPhoto: 'Ver foto',
    sendingPhoto: 'Enviando…',
    discard: 'Descartar',
  },
  list: {
    label: 'Mensajes del chat',
    loadOlder: 'Cargar mensajes anteriores',
    olderOffline: 'Conéctate para ver mensajes anteriores.',
    jumpToLatest: (newCount: number) =>
      newCount > 0 ? `Ir al último mensaje, ${newCount} sin leer` : 'Ir al último mensaje',
  },
  intro: {
    title: 'Pónganse de acuerdo',
    text: 'Elige un tema para platicarlo antes del servicio.',
    payment: 'El pago se hace solo en Apapacho. No uses efectivo ni transferencias.',
    prompts: {
      owner: {
        diet: 'Sobre su comida: ',
        medication: 'Sobre sus medicamentos: ',
        routine: 'Sobre su rutina: ',
      },
      caregiver: {
        diet: '¿Qué come y a qué horas?',
        medication: '¿Toma algún medicamento?',
        routine: '¿Cómo es su rutina de paseos y descanso?',
      },
    },
  },
  dogCard: {
    title: (name: string) => `Cuidados de ${name}`,
    share: (name: string) => `Enviar cuidados de ${name}`,
    topics: { diet: 'Comida', medication: 'Medicamentos', routine: 'Rutina' },
    noNotes: 'Sin indicaciones',
  },
  composer: {
    message: 'Mensaje',
    caption: 'Pie de foto',
    send: 'Enviar',
    choosePhotos: 'Elegir fotos',
    attachedPhoto: (index: number) => `Foto ${index + 1}, lista para enviar`,
    removePhoto: (index: number) => `Quitar foto ${index + 1}`,
    photoLimit: 'Es el máximo de fotos por envío.',
    tooLong: (excessLength: number) =>
      `El máximo es de ${LIMITS.messageLength.toLocaleString('es-MX')} caracteres. Quita ${excessLength} o divide el mensaje.`,
  },
  menu: { title: 'Opciones del chat', viewProfile: 'Ver perfil' },
  block: {
    action: 'Bloquear',
    summary: 'Detiene mensajes y solicitudes',
    title: (name: string) => `¿Bloquear a ${name}?`,
    text: 'Ya no podrán enviarse mensajes ni solicitudes. Si tienen una reserva pagada, el chat sigue abierto hasta 48 horas después de que termine.',
    undo: 'Desbloquear',
    blocked: 'Bloqueaste a esta persona. No pueden enviarse mensajes ni solicitudes.',
    blockedInCare:
      'Bloqueaste a esta persona. El chat sigue abierto mientras el perro pueda estar en cuidado.',
  },
  report: {
    action: 'Reportar',
    summary: 'Nuestro equipo revisa el caso',
    title: (name: string) => `Reportar a ${name}`,
    text: 'Nuestro equipo verá los últimos mensajes de este chat. No le avisaremos a la otra persona.',
    reason: 'Motivo',
    comment: 'Cuéntanos qué pasó',
    reasonRequired: 'Elige un motivo.',
    submit: 'Enviar reporte',
    sent: 'Recibimos tu reporte. Lo vamos a revisar.',
  },
  excerpt: {
    title: 'Mensajes reportados',
    reporter: 'Quien reporta',
    photo: 'Foto enviada en el chat',
    reported: 'Persona reportada',
    deleted: 'Estos mensajes se borraron junto con una de las cuentas.',
  },
  notFound: {
    title: 'No encontramos este chat',
    text: 'El enlace no es válido o es de otra cuenta.',
    action: 'Ver mis mensajes',
  },
};
