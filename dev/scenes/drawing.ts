import type { SceneContext, Viewport } from './scene';

export const SANS_FONT = '"Noto Sans CJK TC", sans-serif';
export const SERIF_FONT = '"Noto Serif CJK TC", serif';
export const ACCENT_COLOR = '#1d5bbf';
export const STATUS_BAR_HEIGHT = 24;
/** The y coordinate below the status bar and the toolbar. */
export const CONTENT_TOP = 76;

const TEXT_COLOR = '#1f2328';
const LIST_INDENT = 40;
// A run of Latin characters, or one other character, together with any punctuation that cannot start a line.
const UNBREAKABLE_TEXT_PATTERN = /(?:\w+|.)[，。、？）]*/gu;

export interface TextStyle {
  font: string;
  lineHeight: number;
  color?: string;
  align?: CanvasTextAlign;
}

/** Draws `lines` downwards from `top`, each centered in its line box. */
export function drawLines(
  context: SceneContext,
  lines: string[],
  x: number,
  top: number,
  style: TextStyle,
): void {
  context.font = style.font;
  context.fillStyle = style.color ?? TEXT_COLOR;
  context.textAlign = style.align ?? 'left';
  context.textBaseline = 'middle';
  lines.forEach((line, lineIndex) => {
    context.fillText(line, x, Math.round(top + (lineIndex + 0.5) * style.lineHeight));
  });
}

/** Splits `text` into lines of at most `maxWidth` pixels. Empty text gives one empty line. */
export function wrapText(context: SceneContext, text: string, maxWidth: number, style: TextStyle): string[] {
  context.font = style.font;
  const lines: string[] = [];
  let line = '';
  for (const [segment] of text.matchAll(UNBREAKABLE_TEXT_PATTERN)) {
    if (line !== '' && context.measureText(line + segment).width > maxWidth) {
      lines.push(line);
      line = '';
    }
    line += segment;
  }
  return [...lines, line];
}

/** Returns the right edge and the top of the last line. */
export function drawBulletList(
  context: SceneContext,
  items: string[],
  bounds: { x: number; top: number; width: number },
  style: TextStyle,
): { endX: number; endTop: number } {
  const textX = bounds.x + LIST_INDENT;
  let top = bounds.top;
  let lastLine = '';
  for (const item of items) {
    const lines = wrapText(context, item, bounds.width - LIST_INDENT, style);
    drawLines(context, ['•'], textX - LIST_INDENT / 2, top, { ...style, align: 'center' });
    drawLines(context, lines, textX, top, style);
    top += lines.length * style.lineHeight;
    lastLine = lines.at(-1) ?? '';
  }
  return { endX: textX + context.measureText(lastLine).width, endTop: top - style.lineHeight };
}

export function fillViewport(
  context: SceneContext,
  viewport: Viewport,
  fillStyle: string | CanvasGradient,
): void {
  context.fillStyle = fillStyle;
  context.fillRect(0, 0, viewport.width, viewport.height);
}

/** Draws the status bar and the toolbar, over any content above CONTENT_TOP. */
export function drawAppBars(context: SceneContext, { width }: Viewport, title: string): void {
  const statusStyle = { font: `13px ${SANS_FONT}`, lineHeight: STATUS_BAR_HEIGHT, color: '#fff' };
  context.fillStyle = '#153e75';
  context.fillRect(0, 0, width, STATUS_BAR_HEIGHT);
  drawLines(context, ['上午10:24'], 12, 0, statusStyle);
  drawLines(context, ['Wi-Fi　87%'], width - 12, 0, { ...statusStyle, align: 'right' });

  const toolbarHeight = CONTENT_TOP - STATUS_BAR_HEIGHT;
  context.fillStyle = ACCENT_COLOR;
  context.fillRect(0, STATUS_BAR_HEIGHT, width, toolbarHeight);
  drawLines(context, [title], 20, STATUS_BAR_HEIGHT, {
    font: `20px ${SANS_FONT}`,
    lineHeight: toolbarHeight,
    color: '#fff',
  });
}
