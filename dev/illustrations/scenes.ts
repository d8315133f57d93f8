import { createRandom, getCyclicItem, type Random } from '../random';
import { drawDog } from './dog';
import {
  drawBed,
  drawPicture,
  drawPlant,
  drawRug,
  drawSofa,
  drawTree,
  drawWindow,
} from './furniture';
import {
  ACCENTS,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  flipShapes,
  PASTELS,
} from './shapes';

// Every scene fills a 400 by 300 box.

const SKY = '#CDEAF5';
const JACARANDA = '#A98BD6';
const TERRACOTTA = '#C8623C';
const FLOOR_COLORS = ['#D9B48A', '#C99B6D', '#E2C9A6'];

function drawRoom(random: Random, drawCenterpiece: typeof drawSofa): string[] {
  const firstAccentIndex = random.pickInteger(0, ACCENTS.length);
  const getAccent = (offset: number) => getCyclicItem(ACCENTS, firstAccentIndex + offset);
  return [
    drawRect(0, 0, 400, 300, random.pickItem(PASTELS)),
    drawRect(0, 208, 400, 92, random.pickItem(FLOOR_COLORS)),
    drawRect(0, 202, 400, 7, '#FFFBF3'),
    drawGroup(316, 150, 1, drawWindow(getAccent(1))),
    drawGroup(108, 108, 1, drawPicture(getAccent(2))),
    drawGroup(166, 102, 0.75, drawPicture(getAccent(4))),
    drawGroup(190, 262, 1, drawRug(getAccent(2))),
    drawGroup(136, 228, 1.05, drawCenterpiece(getAccent(0), getAccent(1))),
    drawGroup(360, 238, 1, drawPlant(TERRACOTTA)),
  ];
}

function drawTerrace(random: Random): string[] {
  const flags = Array.from({ length: 9 }, (_, index) =>
    drawPath(`M${8 + index * 44} 34h34v30l-8-5-9 5-9-5-8 5z`, getCyclicItem(ACCENTS, index)),
  );
  return [
    drawRect(0, 0, 400, 300, SKY),
    drawGroup(80, 215, 1.05, drawTree(JACARANDA)),
    drawGroup(330, 225, 1, drawTree('#6FAE66')),
    drawRect(0, 136, 400, 84, random.pickItem(ACCENTS)),
    drawRect(0, 130, 400, 9, '#FFFBF3'),
    drawRect(0, 216, 400, 84, '#E3B590'),
    drawLine(
      'M0 242H400M0 272H400M70 216L40 300M160 216L150 300M250 216L260 300M335 216L365 300',
      '#D29E76',
      2,
    ),
    drawLine('M0 34H400', '#FFFBF3', 2),
    ...flags,
    drawGroup(44, 240, 1.1, drawPlant(TERRACOTTA)),
    drawGroup(108, 232, 0.7, drawPlant('#FFFBF3')),
    drawGroup(356, 240, 1, drawPlant('#FFFBF3')),
    drawCircle(170, 268, 9, '#D7E04B'),
  ];
}

const HOME_SCENES = [
  (random: Random) => drawRoom(random, drawSofa),
  (random: Random) => drawRoom(random, drawBed),
  drawTerrace,
];

/** Consecutive variants give a living room, a bedroom and a terrace. */
export function drawHome(variant: number): string[] {
  const random = createRandom(variant);
  const shapes = [
    ...getCyclicItem(HOME_SCENES, variant)(random),
    drawGroup(random.pickInteger(225, 270), 272, 0.95, drawDog(random.pickInteger(0, 99))),
  ];
  return random.pickBoolean() ? shapes : [flipShapes(200, shapes)];
}

export function drawPark(variant: number): string[] {
  const random = createRandom(variant);
  return [
    drawRect(0, 0, 400, 300, SKY),
    drawCircle(random.pickInteger(150, 260), 46, 22, '#FCE39B'),
    drawEllipse(90, 200, 220, 50, '#A5D08A'),
    drawRect(0, 186, 400, 114, '#8CC279'),
    drawPath('M190 186H226C240 230 320 250 340 300H90C130 250 196 230 190 186z', '#EBD3AC'),
    drawGroup(62, 214, 1.25, drawTree(JACARANDA)),
    drawGroup(282, 192, 0.7, drawTree(JACARANDA)),
    drawGroup(356, 220, 1.15, drawTree('#5B9A54')),
    drawGroup(random.pickInteger(185, 225), 282, 1.55, drawDog(variant)),
    drawCircle(300, 276, 10, '#D7E04B'),
  ];
}
