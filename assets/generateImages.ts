// Renders the PNG files in this directory from logo.svg. Run: npx tsx assets/generateImages.ts
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const IMAGE_SIZE = 1024;
const TILE_COLOR = '#4F46E5';
const TILE_CORNER_RADIUS = 280;
// An Android launcher shows the central 72 dp of a 108 dp adaptive icon layer.
const ADAPTIVE_ICON_SCALE = 72 / 108;

const logoSvg = readFileSync(path.join(__dirname, 'logo.svg'), 'utf8');

function drawTile(cornerRadius: number): string {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${TILE_COLOR}" />`;
}

function drawLogo(scale: number): string {
  const offset = (IMAGE_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${logoSvg}</g>`;
}

function renderLayers(...layers: string[]): ReturnType<typeof sharp> {
  const attributes = `xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"`;
  return sharp(Buffer.from(`<svg ${attributes}>${layers.join('')}</svg>`));
}

async function main(): Promise<void> {
  const images = {
    // The App Store rejects an icon that has an alpha channel.
    'icon.png': renderLayers(drawTile(0), drawLogo(1)).removeAlpha(),
    // Also the monochrome layer, of which Android uses only the alpha channel.
    'adaptive-icon.png': renderLayers(drawLogo(ADAPTIVE_ICON_SCALE)),
    'splash-icon.png': renderLayers(drawTile(TILE_CORNER_RADIUS), drawLogo(1)),
  };
  for (const [fileName, image] of Object.entries(images)) {
    await image.toFile(path.join(__dirname, fileName));
  }
}

void main();
