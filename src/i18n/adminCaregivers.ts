import type { VerificationStatus } from '../../domain/caregiver';
import { formatAge } from './format';

export const verificationQueueText = {
  emptyTitle: 'Nada por revisar',
  emptyText: 'Las solicitudes nuevas aparecerán aquí, de la más antigua a la más reciente.',
  submitted: (ageMs: number) => `Enviada ${formatAge(ageMs)}`,
  kinds: { identity: 'Solo identidad', home: 'Con hogar', move: 'Cambio de dirección' },
};

export const caregiverDirectoryText = {
  searchLabel: 'Buscar cuidador',
  searchHint: 'Escribe el inicio de su nombre o su teléfono completo.',
  search: 'Buscar',
  results: 'Resultados',
  noResults: 'Nadie coincide. Prueba solo con su nombre de pila o con su teléfono.',
  moreResults: 'Hay más coincidencias. Agrega el apellido o busca por teléfono.',
  suspendedTitle: 'Perfiles suspendidos',
  noneSuspended: 'No hay perfiles suspendidos.',
  suspended: 'Perfil suspendido',
  statuses: {
    none: 'Sin verificar',
    pending: 'En revisión',
    approved: 'Perfil aprobado',
    rejected: 'Perfil rechazado',
  } satisfies Record<VerificationStatus, string>,
};

export const adminVerificationText = {
  title: 'Verificación',
  identity: 'Identidad',
  identityGuide: (fullName: string) =>
    `Confirma que la identificación está vigente, que dice «${fullName}» y que la selfie es de la misma persona.`,
  alreadyApproved: 'Ya aprobada',
  idPhoto: 'Identificación',
  selfie: 'Selfie',
  home: 'Hogar',
  noHome: 'No envió un hogar completo. Al aprobar, solo podrá ofrecer paseos.',
  address: 'Dirección',
  addressMap: 'Mapa de la dirección',
  newPhoto: 'Nueva',
  reusedPhoto: 'Del hogar anterior',
  changes: {
    title: 'Qué cambió',
    newHome: 'Agregó su hogar.',
    address: (previousAddress: string) => `Se mudó. Antes: ${previousAddress}.`,
    photos: 'Cambió las fotos del hogar.',
    fact: (label: string, before: string, after: string) =>
      `${label}: de «${before}» a «${after}».`,
  },
  changedTitle: 'La solicitud cambió',
  changedText: 'Se editó mientras la tenías abierta. Revísala de nuevo antes de decidir.',
  reviewLatest: 'Ver la nueva versión',
  notPendingTitle: 'Nada por decidir',
  notPendingText: 'Esta solicitud ya no está en revisión.',
  openCaregiver: 'Ver cuidador',
  approve: 'Aprobar',
  approveConfirmation: (hasHome: boolean) => ({
    title: '¿Aprobar la solicitud?',
    message: hasHome
      ? 'Su perfil dirá que revisamos su identidad y su hogar. No se puede deshacer.'
      : 'Su perfil dirá que revisamos su identidad. No se puede deshacer.',
    confirmLabel: 'Sí, aprobar',
  }),
  approved: 'Solicitud aprobada',
  reject: 'Rechazar',
  rejected: 'Solicitud rechazada',
  rejectSheet: {
    title: 'Rechazar solicitud',
    message: 'Verá el motivo tal como lo escribas, y podrá corregir y enviar de nuevo.',
    label: 'Motivo',
    confirmLabel: 'Enviar rechazo',
    suggestions: [
      {
        label: 'Identificación ilegible',
        value: 'No se alcanza a leer tu identificación. Tómala de nuevo, completa y con buena luz.',
      },
      {
        label: 'Selfie poco clara',
        value: 'No pudimos comparar tu selfie. Tómala de frente, sin lentes ni gorra.',
      },
      {
        label: 'Nombre distinto',
        value: 'El nombre de tu perfil no coincide con tu identificación. Corrígelo en tus datos.',
      },
      {
        label: 'Fotos del hogar',
        value: 'Necesitamos fotos actuales de los espacios donde el perro va a estar y a dormir.',
      },
    ],
  },
};

export const adminCaregiverText = {
  title: 'Cuidador',
  phone: 'Teléfono',
  pendingTitle: 'Tiene una solicitud en revisión',
  approvedIdentity: 'Identidad aprobada',
  approvedHome: 'Hogar aprobado',
  openBookings: 'Reservas abiertas',
  noOpenBookings: 'No tiene reservas abiertas.',
  suspendedBookings: 'La suspensión no cancela estas reservas. Abre cada una para resolverla.',
  suspend: {
    button: 'Suspender',
    confirmation: 'Suspendiste el perfil',
    sheet: {
      title: 'Suspender perfil',
      message:
        'Saldrá de las búsquedas de inmediato y no podrá recibir solicitudes, aceptar, cobrar ni iniciar servicios. El motivo solo lo ve el equipo.',
      label: 'Motivo',
      confirmLabel: 'Confirmar suspensión',
    },
  },
  reinstate: {
    button: 'Reactivar',
    confirmation: 'Reactivaste el perfil',
    sheet: {
      title: 'Reactivar perfil',
      message: 'La suspensión termina de inmediato. El motivo solo lo ve el equipo.',
      label: 'Motivo',
      confirmLabel: 'Confirmar reactivación',
    },
  },
};
