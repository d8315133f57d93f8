import { getCyclicItem } from '../random';
import {
  ACCENTS,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSymmetric,
  INK,
  PASTELS,
  SHADOW,
} from './shapes';

const COATS = [
  { body: '#C98443', ears: '#9A5B27', muzzle: '#F6E3C8' },
  { body: '#E6BC7A', ears: '#C9964E', muzzle: '#FAEBD0' },
  { body: '#5A524F', ears: '#3A3331', muzzle: '#F2EEE8' },
  { body: '#F7F1E6', ears: '#B9793F', muzzle: '#FFFFFF' },
  { body: '#8A5A3C', ears: '#633D27', muzzle: '#D9B48F' },
  { body: '#A3A8AD', ears: '#6F757C', muzzle: '#F1F2F3' },
];

/** Draws a sitting dog, 100 units tall, with its paws at the origin. Variants repeat every six. */
export function drawDog(variant: number): string[] {
  const coat = getCyclicItem(COATS, variant);
  const ear =
    variant % 2 === 1
      ? drawEllipse(23, -70, 8.5, 18, coat.ears, -16)
      : drawPath('M8-91C16-104 23-107 25-104C28-97 26-86 22-78z', coat.ears);

  return [
    drawEllipse(0, 0, 40, 5, SHADOW),
    drawLine('M22-10Q44-14 42-38', coat.ears, 8),
    drawSymmetric([
      drawEllipse(20, -13, 12, 13, coat.ears),
      drawEllipse(26, -3, 9, 4, coat.muzzle),
    ]),
    drawPath('M-16-58H16C22-40 22-20 19-2H-19C-22-20-22-40-16-58z', coat.body),
    drawEllipse(0, -36, 10, 17, coat.muzzle),
    drawLine('M0-18V-3', coat.ears, 2),
    drawSymmetric([drawEllipse(10, -2.5, 8.5, 5, coat.muzzle)]),
    drawLine('M-16-53Q0-43 16-53', getCyclicItem(ACCENTS, variant % COATS.length), 5),
    drawCircle(0, -44, 3.5, '#F2C14E'),
    drawEllipse(0, -72, 23, 21, coat.body),
    variant % 3 === 2 ? drawPath('M-2-92H2L6-70H-6z', coat.muzzle) : '',
    drawSymmetric([ear, drawCircle(9.5, -76, 3, INK), drawCircle(10.3, -77, 1, '#FFFFFF')]),
    drawEllipse(0, -63, 12.5, 10, coat.muzzle),
    drawRect(-3.4, -61, 6.8, 9, '#E8798A', 3.4),
    drawSymmetric([drawLine('M0-66V-62.5Q3.5-58.5 7.5-62', INK, 1.3)]),
    drawEllipse(0, -68, 4.6, 3.3, INK),
  ];
}

/** Draws a dog in a 100 by 100 box. */
export function drawDogPortrait(variant: number): string[] {
  return [
    drawRect(0, 0, 100, 100, getCyclicItem(PASTELS, variant + 1)),
    drawGroup(50, 156, 1.42, drawDog(variant)),
  ];
}
