import { createRandom } from '../random';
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

const SKIN_COLORS = ['#F1C9A5', '#E5B088', '#D49A6A', '#BD8256', '#9E6742'];
const HAIR_COLORS = ['#231815', '#35231B', '#4C2F1F', '#6E4226', '#2B2B33', '#8C8582'];

const SIDE_FRINGE = 'M-21 46C-24 14 24 12 21 46C19 38 14 33 8 29C2 37-12 39-21 46z';
const CENTER_FRINGE = 'M-21 48C-25 13 25 13 21 48C16 41 6 37 0 29C-6 37-16 41-21 48z';

const LONG_HAIRSTYLES = [
  { back: 'M-24 44C-26 8 26 8 24 44L28 80C10 86-10 86-28 80z', front: CENTER_FRINGE },
  { back: 'M-24 44C-26 8 26 8 24 44C30 66 20 70 0 68C-20 70-30 66-24 44z', front: SIDE_FRINGE },
  {
    back: 'M-10 17a10 9 0 1 1 20 0a10 9 0 1 1-20 0M-22 46C-26 10 26 10 22 46z',
    front: CENTER_FRINGE,
  },
  {
    back: 'M-22 30C-18 10 18 10 22 30C32 38 26 48 30 56C36 70 24 80 12 76H-12C-24 80-36 70-30 56C-26 48-32 38-22 30z',
    front: SIDE_FRINGE,
  },
];

const SHORT_HAIRSTYLES = [
  { back: '', front: 'M-20 46C-27 22-10 16 2 17C20 13 26 28 20 46L17 35C6 36-8 33-14 31L-17 38z' },
  { back: '', front: 'M-20 45C-24 14 24 14 20 45L16 33C6 30-6 30-16 33z' },
  {
    back: '',
    front:
      'M-20 46a8 8 0 0 1-2-14a9 9 0 0 1 9-11a10 10 0 0 1 15-3a9 9 0 0 1 14 6a9 9 0 0 1 6 12L20 46L16 34C6 36-6 36-16 34z',
  },
];

/** Draws head and shoulders in a 100 by 100 box. Odd variants have long hair. */
export function drawPortrait(variant: number): string[] {
  const random = createRandom(variant);
  const skin = random.pickItem(SKIN_COLORS);
  const hairColor = random.pickItem(HAIR_COLORS);
  const hasLongHair = variant % 2 === 1;
  const hairstyle = random.pickItem(hasLongHair ? LONG_HAIRSTYLES : SHORT_HAIRSTYLES);

  const beard = drawPath(
    'M-19 48C-18 76 18 76 19 48C16 56 10 55 0 53C-10 55-16 56-19 48z',
    hairColor,
  );
  const glasses = drawSymmetric([drawLine('M0 45H2a6 6 0 1 0 0-.1M14 45H19', INK, 1)]);
  const earrings = drawSymmetric([drawCircle(20, 54, 1.8, '#F2C14E')]);

  return [
    drawRect(0, 0, 100, 100, random.pickItem(PASTELS)),
    drawGroup(50, 0, 1, [
      drawPath(hairstyle.back, hairColor),
      drawPath('M-36 100C-36 82-22 76 0 75C22 76 36 82 36 100z', random.pickItem(ACCENTS)),
      drawPath('M-8 62H8L9 76C6 84-6 84-9 76z', skin),
      drawEllipse(0, 67, 8, 5, SHADOW),
      drawSymmetric([drawCircle(19, 48, 4, skin)]),
      drawEllipse(0, 46, 19, 22, skin),
      !hasLongHair && random.pickBoolean(40) ? beard : '',
      drawPath(hairstyle.front, hairColor),
      drawSymmetric([
        drawEllipse(8, 46, 1.8, 2.2, INK),
        drawLine('M5 40.5Q8 39 11.5 40.8', hairColor, 1.2),
        drawEllipse(12.5, 52, 3.4, 2.2, 'rgba(217,87,87,0.22)'),
      ]),
      drawLine('M-1.8 51.5Q0 53 1.8 51.5', 'rgba(43,33,28,0.35)', 1),
      drawPath('M-6.5 56.5H6.5C5 63-5 63-6.5 56.5z', '#FFFFFF'),
      random.pickBoolean(25) ? glasses : '',
      hasLongHair && random.pickBoolean() ? earrings : '',
    ]),
  ];
}

/** Draws a generic identity card in a 400 by 300 box. It imitates no real document. */
export function drawIdCard(variant: number): string[] {
  const lineWidths = [150, 110, 165, 90];
  return [
    drawRect(0, 0, 400, 300, '#C9A27E'),
    drawRect(34, 51, 340, 210, SHADOW, 16),
    drawRect(30, 45, 340, 210, '#FBFAF6', 16),
    drawRect(50, 63, 300, 24, '#7F97AE', 6),
    drawGroup(50, 105, 1.2, drawPortrait(variant)),
    ...lineWidths.map((width, index) => drawRect(186, 110 + index * 24, width, 10, '#C8CFD4', 5)),
    drawLine('M190 222q12-26 18-4t16-6t18 2t30-4', '#3F5670', 2),
  ];
}
