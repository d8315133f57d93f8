/** SVG primitives, with positional arguments so that a drawing reads as a list of coordinates. */

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
  degrees = 0,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" transform="rotate(${degrees} ${x} ${y})"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return drawEllipse(x, y, radius, radius, fill);
}

export function drawPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawLine(path: string, stroke: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawGroup(x: number, y: number, scale: number, shapes: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes.join('')}</g>`;
}

/** Reflects `shapes` across the vertical line at `axisX`. */
export function flipShapes(axisX: number, shapes: string[]): string {
  return `<g transform="translate(${2 * axisX} 0) scale(-1 1)">${shapes.join('')}</g>`;
}

/** Draws `shapes` and their reflection across `x = 0`. */
export function drawSymmetric(shapes: string[]): string {
  return shapes.join('') + flipShapes(0, shapes);
}

export const INK = '#2B211C';
export const SHADOW = 'rgba(43,33,28,0.12)';
export const ACCENTS = [
  '#D9577F',
  '#E9A23B',
  '#2F8F83',
  '#3F6FB5',
  '#C8623C',
  '#7B62B3',
  '#5B9A54',
];
export const PASTELS = ['#FBE3C8', '#D6EDE1', '#F9D9DF', '#D9E6F7', '#F6EBC0', '#E5DDF3'];
