import type { Party } from '../../domain/party';
import type { DeletionBlocker } from '../../domain/user';
import { formatCount, formatList } from './format';

export const accountText = {
  form: {
    photo: 'Foto (opcional)',
    removePhoto: 'Quitar foto',
    name: 'Nombre completo',
    nameHint: 'Los demás solo ven tu primer nombre y una inicial.',
    caregiverNameHint:
      'Como aparece en tu identificación. Los demás solo ven tu primer nombre y una inicial.',
    lockedNameHint: 'Tu nombre ya está verificado y no se puede cambiar.',
    phone: 'Teléfono',
    phoneHint: 'Solo lo ve el equipo de soporte, por si necesita localizarte.',
    home: 'Dirección de tu casa',
    homeHint: 'Tu dirección exacta solo se comparte en una reserva pagada.',
  },
  setup: {
    title: 'Crea tu perfil',
    subtitle: 'Cuéntanos un poco de ti',
    submit: 'Crear perfil',
  },
  edit: {
    title: 'Editar perfil',
    saved: 'Guardamos tu perfil.',
    moveConfirmation: {
      title: '¿Cambiar tu dirección?',
      message:
        'El hospedaje y la guardería se pausan hasta que revisemos tu nuevo hogar. Los paseos siguen igual.',
      confirmLabel: 'Cambiar dirección',
    },
  },
  profile: {
    editSubtitle: 'Nombre, foto, teléfono y dirección',
    dogsSubtitle: 'Sus datos y cuidados',
    caregiverSetup: {
      title: 'Mi perfil de cuidado',
      subtitle: 'Verificación, hogar, servicios y tarifas',
    },
    ownerRating: { label: 'Tu calificación', hint: 'De quienes han cuidado a tus perros' },
    modeTitle: 'Usar Apapacho para',
    modes: { owner: 'Buscar cuidado', caregiver: 'Cuidar perros' } satisfies Record<Party, string>,
    addRole: {
      owner: {
        title: '¿Tú también tienes perro?',
        text: 'Encuentra quién lo cuide con esta misma cuenta.',
        action: 'Agregar a mi perro',
      },
      caregiver: {
        title: '¿Te gustaría cuidar perros?',
        text: 'Hospeda o pasea con tus propias tarifas y horarios.',
        action: 'Quiero cuidar',
      },
    } satisfies Record<Party, object>,
    themeTitle: 'Apariencia',
    themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
    helpTitle: 'Ayuda e información',
    supportSubtitle: 'A cualquier hora, todos los días',
    accountTitle: 'Cuenta',
  },
  creditsTitle: 'Créditos de los datos',
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Borraremos tus datos de este dispositivo. Para volver a entrar pedirás un código.',
    confirmLabel: 'Sí, cerrar sesión',
    sharingWarning: 'Tienes un servicio en curso: dejarás de compartir tu ubicación.',
    unsentTitle: 'Tienes envíos pendientes',
    unsentMessage(itemCount: number, pointCount: number) {
      const items = formatCount(itemCount, 'mensaje, foto o nota', 'mensajes, fotos o notas');
      const points = `${formatCount(pointCount, 'punto')} de ubicación`;
      const unsent = [...(itemCount > 0 ? [items] : []), ...(pointCount > 0 ? [points] : [])];
      return `Falta enviar ${formatList(unsent)}. Si cierras sesión ahora, lo pendiente se perderá.`;
    },
    unsentConfirmLabel: 'Descartar y cerrar sesión',
  },
  missingAccount: {
    title: 'Esta cuenta ya no existe',
    text: 'Cierra sesión para borrar sus datos de este dispositivo.',
  },
  deletion: {
    title: 'Eliminar cuenta',
    removedTitle: 'Qué se borra',
    removed: [
      'Tu nombre, teléfono, correo y dirección',
      'Tus perros y sus cuidados',
      'Tus fotos, tu identificación y tu selfie',
      'Tus chats, recorridos y favoritos',
    ],
    keptTitle: 'Qué se conserva, sin tus datos',
    kept: ['Las fechas y los montos de tus reservas y pagos', 'Las estrellas que diste'],
    blockedTitle: 'Todavía no podemos eliminarla',
    blockers: {
      openBooking: 'Tienes una reserva abierta. Cancélala o espera a que termine.',
      recentService:
        'Cuidaste a un perro hace menos de 48 horas. Hasta entonces, su familia debe poder contactarte.',
      openIncident: 'Hay un reporte abierto en el que participas. Soporte debe cerrarlo primero.',
      unsettledPayment: 'Tienes un reembolso o un pago en proceso. Espera a que se complete.',
    } satisfies Record<DeletionBlocker, string>,
    blockedReason: 'Primero hay que resolver lo pendiente.',
    viewBookings: 'Ver mis reservas',
    submit: 'Eliminar mi cuenta',
    confirmation: {
      title: '¿Eliminar tu cuenta?',
      message: 'No se puede deshacer. Si vuelves a entrar, empezarás con una cuenta nueva.',
      confirmLabel: 'Sí, eliminar para siempre',
    },
    done: 'Eliminamos tu cuenta.',
  },
};
