import sharp from 'sharp';

import { drawDogPortrait } from './dog';
import { drawIdCard, drawPortrait } from './person';
import { drawHome, drawPark } from './scenes';

const SQUARE = 'viewBox="0 0 100 100" width="480" height="480"';
const LANDSCAPE = 'viewBox="0 0 400 300" width="960" height="720"';

const ILLUSTRATIONS = {
  portrait: { dimensions: SQUARE, drawShapes: drawPortrait },
  dog: { dimensions: SQUARE, drawShapes: drawDogPortrait },
  idCard: { dimensions: LANDSCAPE, drawShapes: drawIdCard },
  home: { dimensions: LANDSCAPE, drawShapes: drawHome },
  park: { dimensions: LANDSCAPE, drawShapes: drawPark },
};

export type IllustrationKind = keyof typeof ILLUSTRATIONS;

const jpegsBySvg = new Map<string, Promise<Buffer>>();

/** Returns a JPEG. The same `kind` and `variant` always give the same picture. */
export function renderIllustration(kind: IllustrationKind, variant: number): Promise<Buffer> {
  const { dimensions, drawShapes } = ILLUSTRATIONS[kind];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${dimensions}>${drawShapes(variant).join('')}</svg>`;

  const jpeg = jpegsBySvg.get(svg) ?? sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
  jpegsBySvg.set(svg, jpeg);
  return jpeg;
}
