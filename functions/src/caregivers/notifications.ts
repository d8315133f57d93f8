import { CAREGIVER_SETUP_PATH } from '../../../domain/links';
import type { Notification } from '../ports/notifier';

export function buildApprovalNotification(hasHome: boolean): Notification {
  return {
    title: 'Aprobamos tu perfil',
    body: hasHome
      ? 'Tu identidad y tu hogar ya están revisados.'
      : 'Tu identidad ya está verificada.',
    path: CAREGIVER_SETUP_PATH,
  };
}

export function buildRejectionNotification(reason: string): Notification {
  return { title: 'Tu perfil necesita un cambio', body: reason, path: CAREGIVER_SETUP_PATH };
}

/** Omits the operator's reason, which may name the user who reported the caregiver. */
export const SUSPENSION_NOTIFICATION: Notification = {
  title: 'Suspendimos tu perfil',
  body: 'Por ahora no puedes recibir ni iniciar reservas. Escribe a soporte para saber más.',
  path: CAREGIVER_SETUP_PATH,
};

export const REINSTATEMENT_NOTIFICATION: Notification = {
  title: 'Reactivamos tu perfil',
  body: 'Tu suspensión terminó. Revisa que tu calendario esté al día.',
  path: CAREGIVER_SETUP_PATH,
};
