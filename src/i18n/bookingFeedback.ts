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
};
