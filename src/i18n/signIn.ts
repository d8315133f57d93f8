import type { RoleChoice, SignInChannel } from '../../domain/user';
import { formatList } from './format';

export const signInText = {
  welcomeTitle: 'Bienvenida',
  promises: {
    verified: 'Cuidadores con identidad verificada',
    atHome: 'En un hogar, nunca en jaulas',
    live: 'Fotos y ubicación en vivo',
  },
  roleQuestion: '¿Cómo vas a usar Apapacho?',
  roles: {
    owner: 'Tengo perro',
    caregiver: 'Quiero cuidar',
    both: 'Las dos cosas',
  } satisfies Record<RoleChoice, string>,
  addressLabels: { email: 'Correo', sms: 'Celular', any: 'Correo o celular' },
  addressHint: 'Te enviamos un código para entrar o crear tu cuenta.',
  addressRequired: (label: string) => `Escribe tu ${label.toLowerCase()} para recibir el código.`,
  sendCode: 'Enviar código',
  enterExistingCode: 'Ya tengo un código',
  connectionRequired: 'No hay conexión con Apapacho. La necesitas para entrar.',
  signInUnavailable: 'Por ahora no podemos enviar códigos.',
  unavailable: {
    title: 'Algunas funciones no están disponibles',
    text: (features: string[]) => `Por ahora no contamos con: ${formatList(features)}.`,
    features: {
      signIn: 'inicio de sesión',
      payments: 'pagos',
      media: 'fotos',
      notifications: 'notificaciones',
    },
  },
  legal: {
    consent: 'Al continuar, aceptas:',
    terms: 'Términos de uso',
    privacy: 'Aviso de privacidad',
  },
  code: {
    title: 'Escribe tu código',
    headings: {
      email: 'Revisa tu correo',
      sms: 'Revisa tus mensajes',
    } satisfies Record<SignInChannel, string>,
    sentTo: 'Enviamos un código a',
    label: 'Código de 6 dígitos',
    hints: {
      email: 'Vence en 10 minutos. Si no llega, busca en correo no deseado.',
      sms: 'Vence en 10 minutos.',
    } satisfies Record<SignInChannel, string>,
    submit: 'Entrar',
    resend: 'Enviar otro código',
    resendCountdown: (seconds: number) => `Podrás pedir otro en ${seconds} s`,
    resent: 'Te enviamos un código nuevo.',
  },
};
