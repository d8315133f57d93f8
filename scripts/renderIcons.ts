/** Renders the app icon, adaptive icon, splash image and favicon into `assets/`. */
import sharp from 'sharp';

import { light } from '../src/theme/colors.json';
import { LOGO_PATH } from '../src/theme/logo';

const ICONS = [
  { name: 'icon', sizePx: 1024, logoScale: 0.68, background: light.header, cornerRadius: 0 },
  // Android masks an adaptive icon to its central 61%.
  { name: 'adaptive-icon', sizePx: 1024, logoScale: 0.5, background: 'none', cornerRadius: 0 },
  { name: 'splash', sizePx: 800, logoScale: 0.6, background: 'none', cornerRadius: 0 },
  { name: 'favicon', sizePx: 96, logoScale: 0.8, background: light.header, cornerRadius: 22 },
];

async function renderIcons(): Promise<void> {
  for (const { name, sizePx, logoScale, background, cornerRadius } of ICONS) {
    const offset = 50 * (1 - logoScale);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${sizePx}" height="${sizePx}">
      <rect width="100" height="100" rx="${cornerRadius}" fill="${background}"/>
      <path d="${LOGO_PATH}" fill="${light['on-header']}" fill-rule="evenodd"
        transform="translate(${offset} ${offset}) scale(${logoScale})"/>
    </svg>`;
    await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/${name}.png`);
  }
}

void renderIcons();
