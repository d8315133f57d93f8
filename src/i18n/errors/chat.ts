import type { ChatErrorCode } from '../../../domain/contract/chat';
import { LIMITS } from '../../../domain/limits';
import type { ErrorMessages } from './types';

export const chatErrors: ErrorMessages<ChatErrorCode> = {
  blocked: 'No es posible contactar a esta persona.',
  caregiverInactive: 'Este chat está en pausa porque el perfil de cuidado no está activo.',
  awaitingReply: `Ya enviaste ${LIMITS.unansweredMessages} mensajes sin respuesta. Podrás seguir cuando te conteste o acepte tu solicitud.`,
  selfMessage: 'No puedes enviar mensajes a tu propia cuenta.',
  ownerMustWriteFirst: 'Podrás escribirle cuando te mande un mensaje o una solicitud.',
  tooManyNewThreads: `Hoy ya contactaste a ${LIMITS.newThreadsPerDay} cuidadores nuevos, el máximo por día. Sigue con alguno de ellos o inténtalo mañana.`,
  nothingToReport: 'Esta persona aún no te escribe, así que no hay mensajes que reportar.',
  reportAlreadyClosed: 'Ya revisamos estos mensajes. Si necesitas más ayuda, escribe a soporte.',
  queuedPhotoMissing: 'La foto ya no está en tu teléfono. Descártala y elígela de nuevo.',
};
