import type { AccountErrorCode } from '../../../domain/contract/accounts';
import type { ErrorDetails } from '../../../domain/errors';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';
import type { ErrorMessages } from './types';

function formatRetryDelay({ retryDelayMs }: ErrorDetails): string {
  const delayMs = Number(retryDelayMs);
  if (delayMs > HOUR_MS) return `${Math.ceil(delayMs / HOUR_MS)} h`;
  if (delayMs > MINUTE_MS) return `${Math.ceil(delayMs / MINUTE_MS)} min`;
  return `${Math.ceil(delayMs / SECOND_MS)} s`;
}

export const accountErrors: ErrorMessages<AccountErrorCode> = {
  signInEmailInvalid:
    'Revisa tu correo: debe verse como nombre@correo.mx, sin espacios ni acentos.',
  signInPhoneInvalid: 'Escribe tu celular a 10 dígitos, como 55 1234 5678.',
  smsCountryUnsupported: 'Solo enviamos SMS a celulares de México (+52). Entra con tu correo.',
  emailUnavailable: 'Entrar con correo no está disponible por ahora.',
  smsUnavailable: 'Entrar con celular no está disponible por ahora.',
  codeSendFailed: 'No pudimos enviar el código. Revisa lo que escribiste e inténtalo de nuevo.',
  codeResendTooSoon: (details) =>
    `Acabas de pedir un código. Podrás pedir otro en ${formatRetryDelay(details)}.`,
  codeHourlyLimit: (details) =>
    `Ya pediste varios códigos. Podrás pedir otro en ${formatRetryDelay(details)}.`,
  codeSendingPaused: 'Estamos enviando demasiados códigos en este momento. Inténtalo más tarde.',
  codeMalformed: 'Escribe los 6 dígitos del código.',
  codeIncorrect: ({ remainingAttempts }) =>
    remainingAttempts === 1
      ? 'Ese código no es correcto. Te queda 1 intento.'
      : `Ese código no es correcto. Te quedan ${remainingAttempts} intentos.`,
  codeAttemptsExhausted: 'Se acabaron los intentos con este código. Pide uno nuevo.',
  codeExpired: 'Este código ya venció o ya se usó. Pide uno nuevo.',
  signInLocked: (details) =>
    `Hubo demasiados intentos fallidos. Por tu seguridad, podrás entrar en ${formatRetryDelay(details)}.`,
  deletionBlocked: 'Todavía no podemos eliminar tu cuenta: tienes algo pendiente.',
};
