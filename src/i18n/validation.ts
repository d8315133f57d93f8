import type { core } from 'zod';

import type { FieldErrorCode } from '../../domain/fields';

const FIELD_ERRORS: Record<FieldErrorCode, string> = {
  phoneInvalid: 'Escribe los 10 dígitos, o el número con su clave de país (+1…).',
  amountInvalid: 'No entendimos el monto. Escríbelo como 350, 350.50 o 1,200.',
  rateOutOfRange: 'La tarifa debe estar entre $10 y $20,000.',
  weightInvalid: 'Escribe el peso en kilos, hasta 120. Por ejemplo, 4.5.',
  dateInvalid: 'Escribe la fecha como día/mes/año. Por ejemplo, 15/03/2022.',
  dateInFuture: 'La fecha no puede ser futura.',
};

const REQUIRED_MESSAGE = 'Este dato es obligatorio.';

/** A zod error map that words each issue for the field that it appears beside. */
export function describeIssue(issue: core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'custom':
      return FIELD_ERRORS[issue.params?.code as FieldErrorCode];
    case 'too_small':
      if (issue.origin === 'string') return REQUIRED_MESSAGE;
      return issue.origin === 'array'
        ? `Agrega al menos ${issue.minimum}.`
        : `El mínimo es ${issue.minimum}.`;
    case 'too_big':
      return issue.origin === 'string'
        ? `Escribe máximo ${issue.maximum.toLocaleString('es-MX')} caracteres.`
        : `El máximo es ${issue.maximum}.`;
    default:
      return issue.input === null || issue.input === undefined
        ? REQUIRED_MESSAGE
        : 'Revisa este dato.';
  }
}
