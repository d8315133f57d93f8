import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawSymmetric,
  SHADOW,
} from './shapes';

// Each piece is centered on x = 0 and stands on y = 0.

const WOOD = '#8B5E3C';
const LINEN = '#FFFBF3';

export function drawPlant(potColor: string): string[] {
  return [
    drawSymmetric([
      drawEllipse(19, -46, 7, 22, '#5B9A54', 48),
      drawEllipse(11, -60, 8, 28, '#3E7F4C', 20),
    ]),
    drawEllipse(0, -66, 8, 32, '#5B9A54'),
    drawPath('M-17-32H17L12 0H-12z', potColor),
  ];
}

export function drawSofa(color: string, cushionColor: string): string[] {
  return [
    drawSymmetric([drawRect(70, -12, 8, 12, WOOD, 2)]),
    drawRect(-84, -86, 168, 70, color, 18),
    drawRect(-84, -86, 168, 70, SHADOW, 18),
    drawSymmetric([
      drawRect(38, -72, 34, 32, cushionColor, 8),
      drawRect(76, -58, 22, 48, color, 10),
    ]),
    drawRect(-84, -42, 168, 32, color, 8),
  ];
}

export function drawBed(color: string, stripeColor: string): string[] {
  return [
    drawRect(-82, -104, 164, 90, WOOD, 14),
    drawSymmetric([drawRect(74, -12, 8, 12, WOOD, 2), drawRect(8, -80, 60, 28, LINEN, 10)]),
    drawRect(-90, -58, 180, 50, LINEN, 12),
    drawRect(-92, -46, 184, 38, color, 8),
    drawRect(-92, -32, 184, 5, stripeColor),
    drawRect(-92, -23, 184, 3, LINEN),
  ];
}

export function drawWindow(curtainColor: string): string[] {
  return [
    drawRect(-46, -104, 92, 104, LINEN, 4),
    drawRect(-40, -98, 80, 92, '#BFE3F2'),
    drawPath('M-40-6V-34a20 20 0 0 1 34-6a18 18 0 0 1 26 10a14 14 0 0 1 20 4V-6z', '#A98BD6'),
    drawCircle(20, -78, 9, '#FCE39B'),
    drawLine('M0-98V-6M-40-54H40', LINEN, 4),
    drawSymmetric([drawPath('M34-110H60V14H46C50-30 36-60 34-110z', curtainColor)]),
    drawLine('M-66-110H66', WOOD, 4),
  ];
}

export function drawPicture(color: string): string[] {
  return [
    drawRect(-22, -54, 44, 54, WOOD, 3),
    drawRect(-18, -50, 36, 46, LINEN),
    drawCircle(6, -37, 6, '#E9A23B'),
    drawPath('M-18-4L-6-28L3-14L9-21L18-4z', color),
  ];
}

export function drawRug(color: string): string[] {
  return [
    drawEllipse(0, 0, 140, 24, color),
    drawEllipse(0, 0, 122, 18, LINEN),
    drawEllipse(0, 0, 110, 14, color),
  ];
}

export function drawTree(crownColor: string): string[] {
  return [
    drawLine('M0 0V-80M0-46L-22-78M0-56L22-86', WOOD, 9),
    drawSymmetric([drawCircle(34, -100, 30, crownColor)]),
    drawCircle(0, -120, 38, crownColor),
    drawCircle(-14, -128, 18, 'rgba(255,255,255,0.16)'),
  ];
}
