import * as logger from 'firebase-functions/logger';

import { AppError } from '../../../domain/errors';
import type { SignInAddress } from '../../../domain/signInAddress';
import { SIGN_IN_LIMITS } from '../../../domain/signInCode';
import { MINUTE_MS } from '../../../domain/time';
import type { ServerContext } from '../core/context';

type CodeSender = (code: string) => Promise<void>;

function buildCodeText(code: string): string {
  const lifetimeMinutes = SIGN_IN_LIMITS.codeLifetimeMs / MINUTE_MS;
  return `Tu código de Apapacho es ${code}. Vence en ${lifetimeMinutes} min. No lo compartas.`;
}

function throwSendFailure(error: unknown): never {
  logger.error('Sending a sign-in code failed', error);
  throw new AppError('codeSendFailed');
}

/** Throws if the server has no adapter for `channel`. */
export function createCodeSender(
  { mailer, smsSender }: ServerContext,
  { channel, address }: SignInAddress,
): CodeSender {
  if (channel === 'sms') {
    if (!smsSender) throw new AppError('smsUnavailable');
    return (code) =>
      smsSender.send({ to: address, text: buildCodeText(code) }).catch(throwSendFailure);
  }

  if (!mailer) throw new AppError('emailUnavailable');
  return (code) =>
    mailer
      .send({
        to: address,
        subject: `${code} es tu código de Apapacho`,
        text: `${buildCodeText(code)}\n\nSi no lo pediste, ignora este correo.`,
      })
      .catch(throwSendFailure);
}
