import type { ProblemKind } from '../../domain/incident';
import { formatCount } from './format';

export const reviewText = {
  title: 'Reseña',
  question: (name: string) => `¿Cómo te fue con ${name}?`,
  stars: 'Calificación',
  starCount: (stars: number) => formatCount(stars, 'estrella'),
  /** For one star (index 0) through five stars. */
  starMeanings: ['Muy mal', 'Mal', 'Regular', 'Bien', '¡Excelente!'],
  comment: 'Comentario',
  submit: 'Enviar reseña',
  sent: 'Gracias por tu reseña.',
  starsRequired: 'Elige de 1 a 5 estrellas',
  commentHint: 'Se mostrará con tu nombre y la inicial de tu apellido.',
  closedTitle: 'No puedes dejar una reseña',
  doneTitle: 'Gracias por tu opinión',
  notCompleted: 'Solo se pueden reseñar los servicios completados.',
  sectionTitle: 'Reseñas',
};

export const problemText = {
  title: 'Reportar un problema',
  question: '¿Qué pasó?',
  kinds: {
    cage: 'Mi perro estuvo en una jaula',
    careElsewhere: 'Lo cuidaron en otro lugar',
    noShow: 'No se presentó',
    other: 'Otro problema',
  } satisfies Record<ProblemKind, string>,
  kindRequired: 'Elige qué pasó',
  description: 'Cuéntanos más',
  descriptionHint: 'Solo lo lee el equipo de Apapacho.',
  urgentTitle: '¿Es urgente?',
  urgentText: 'Escríbenos por WhatsApp. Atendemos a toda hora.',
  submit: 'Enviar reporte',
  sentTitle: 'Recibimos tu reporte',
  sentText: 'Una persona de Apapacho lo va a revisar. Si es urgente, escríbenos por WhatsApp.',
  closedTitle: 'No puedes reportar esta reserva aquí',
  closedText:
    'Los reportes se reciben desde el pago y hasta 14 días después del servicio. Por WhatsApp te ayudamos siempre.',
  reportStatus: { open: 'Estamos revisando tu reporte', closed: 'Atendimos tu reporte' },
  reportedAt: (dateTime: string) => `Lo enviaste el ${dateTime}.`,
};
