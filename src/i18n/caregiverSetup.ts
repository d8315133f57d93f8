import { LIMITS } from '../../domain/limits';
import type { SearchBlocker, SearchVisibility, SetupStep } from '../../domain/onboarding';

export const setupStepText = {
  about: { title: 'Sobre mí', summary: 'Cuenta quién eres y tu experiencia' },
  identity: { title: 'Identificación y selfie', summary: 'Solo las ve nuestro equipo' },
  home: { title: 'Mi hogar', summary: 'Para hospedaje y guardería' },
  pledge: { title: 'Mi compromiso', summary: 'En tu casa y sin jaulas' },
  services: { title: 'Servicios y tarifas', summary: 'Tú decides cuánto cobras' },
  calendar: { title: 'Calendario', summary: 'Los días en que recibes perros' },
} satisfies Record<SetupStep, { title: string; summary: string }>;

export const setupText = {
  title: 'Tu perfil de cuidado',
  progress: (completeCount: number, count: number) => `${completeCount} de ${count} pasos listos`,
  statuses: {
    complete: 'Listo',
    optional: 'No hace falta para paseos',
  },
  continue: 'Continuar',
  open: 'Ver mi perfil de cuidado',
  complete: 'Completar mi perfil',
  submit: 'Enviar a revisión',
  resubmit: 'Enviar de nuevo',
  submitted: 'Recibimos tu solicitud',
  keepApprovedHome: 'Conservar mi hogar aprobado',
  withdrawHome: 'Seguir solo con paseos',
  withdrawHomeConfirmation: {
    title: '¿Seguir solo con paseos?',
    message:
      'Quitaremos tu hogar de la solicitud y desactivaremos hospedaje y guardería. Podrás agregarlo de nuevo después.',
    confirmLabel: 'Quitar mi hogar',
  },
  saved: 'Cambios guardados',
  editDetails: 'Editar mis datos',
  preview: {
    title: 'Vista previa',
    summary: 'Así verán tu perfil los dueños',
    unapproved: 'Incluye datos que se publicarán cuando los aprobemos.',
  },
};

export const setupStatusText = {
  levels: {
    hidden: 'Tu perfil no aparece en búsquedas',
    walksOnly: 'Por ahora solo apareces para paseos',
    visible: 'Tu perfil aparece en búsquedas',
  } satisfies Record<SearchVisibility['level'], string>,
  visibleDetail: 'Tu verificación está aprobada y ya puedes recibir solicitudes.',
  blockers: {
    suspended: 'Tu perfil está suspendido. Escribe a soporte para saber más.',
    identityMissing: 'Agrega tu identificación y una selfie.',
    notSubmitted: 'Envía tu perfil a revisión.',
    identityPending: 'Falta que aprobemos tu solicitud.',
    identityRejected: 'Corrige tu solicitud y envíala de nuevo.',
    servicesMissing: 'Activa al menos un servicio.',
    homeMissing: 'Describe tu hogar y agrega fotos para recibir perros.',
    pledgeMissing: 'Firma tu compromiso para recibir perros.',
    homePending: 'Hospedaje y guardería están en pausa hasta que aprobemos tu hogar.',
    homeRejected: 'Corrige los datos de tu hogar para recibir perros.',
    datesMissing: 'Abre fechas en tu calendario para recibir perros.',
  } satisfies Record<SearchBlocker, string>,
  pendingTitle: 'Solicitud en revisión',
  pendingText: 'Te avisaremos en cuanto tengamos respuesta.',
  pendingChangesText: 'Mientras revisamos tus cambios, los dueños ven tu hogar ya aprobado.',
  pendingMoveText: 'Si te mudaste, pon las fotos y los datos de tu nueva casa en Mi hogar.',
  rejectedTitle: 'No pudimos aprobar tu solicitud',
  rejectedHomeTitle: 'No pudimos aprobar los datos de tu hogar',
};

export const aboutStepText = {
  intro: 'Es de lo primero que leen los dueños. Escribe como le hablarías a un vecino.',
  label: 'Tu presentación',
  placeholder: 'Trabajo desde casa, crecí con perros y salgo al parque dos veces al día…',
  hint: 'Es pública: no incluyas tu teléfono ni tu dirección.',
  ideasTitle: 'Qué les gusta saber',
  ideas: [
    'Tu experiencia con cachorros, perros mayores o nerviosos.',
    'Cómo es un día contigo: paseos, juegos y descanso.',
    'Quién más vive en tu casa.',
  ],
};

export const identityStepText = {
  privacy: 'Solo tú y el equipo de Apapacho pueden ver estas fotos. Nunca aparecen en tu perfil.',
  nameLabel: 'Debe coincidir con tu identificación',
  retake: 'Repetir foto',
  photoMissing: 'Agrega las dos fotos para guardar.',
  lockedTitle: 'Identidad verificada',
  lockedText: 'Tu nombre y tus documentos ya no se pueden cambiar. Si hay un error, escríbenos.',
  idPhoto: {
    title: 'Identificación oficial',
    tips: [
      'INE, pasaporte o tarjeta de residencia vigente.',
      'El lado con tu foto, completo y sin reflejos.',
    ],
  },
  selfie: {
    title: 'Selfie',
    tips: ['De frente y con buena luz.', 'Sin lentes oscuros, gorra ni filtros.'],
  },
};

export const homeStepText = {
  walksOnly: 'Solo quiero dar paseos',
  intro:
    'El hospedaje y la guardería siempre son en tu casa. Para dar paseos no necesitas este paso.',
  changesNeedReview:
    'Revisaremos tus cambios. Mientras tanto, los dueños ven tu hogar ya aprobado.',
  moved:
    'Cambiaste de dirección. Actualiza las fotos y los datos para que sean los de tu nuevo hogar.',
  addressLabel: 'Tu dirección (solo se muestra con una reserva pagada)',
  photos: 'Fotos de tu hogar',
  photosHint: `De ${LIMITS.minHomePhotos} a ${LIMITS.maxHomePhotos} fotos de donde el perro juega, come y duerme. Evita la fachada y el número.`,
  photosFull: `Llegaste al máximo de ${LIMITS.maxHomePhotos} fotos.`,
  cover: 'Portada',
  removePhoto: (position: number) => `Quitar la foto ${position}`,
  otherPetsHint: 'Gatos, aves u otros. Tus perros se indican en Servicios y tarifas.',
  hoursAloneHint: 'Horas seguidas',
};

export const pledgeStepText = {
  intro:
    'Los dueños te confían a alguien de su familia. Tu compromiso aparece en tu perfil, con la fecha en que lo firmaste.',
  meaningTitle: 'Qué significa',
  meanings: [
    'El hospedaje y la guardería son siempre en la dirección que revisamos.',
    'El perro convive en tu casa: sin jaulas, ni de día ni de noche.',
    'Si un dueño reporta lo contrario, podemos suspender tu perfil.',
  ],
  sign: 'Firmar compromiso',
};
