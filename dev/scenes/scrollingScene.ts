import { range } from 'es-toolkit';
import { CONTENT_TOP, drawAppBars, drawLines, fillViewport, SERIF_FONT, wrapText } from './drawing';
import { createRandom } from './random';
import { SAMPLE_SENTENCES } from './sampleSentences';
import type { DrawFrame, SceneContext, Viewport } from './scene';

interface Paragraph {
  lines: string[];
  top: number;
  bottom: number;
}

const PARAGRAPH_COUNT = 60;
const SENTENCES_PER_PARAGRAPH = 8;
const PARAGRAPH_GAP = 10;
const PARAGRAPH_INDENT = '　　';
const HORIZONTAL_PADDING = 32;
const TEXT_STYLE = { font: `17px ${SERIF_FONT}`, lineHeight: 28 };

const SCROLL_DISTANCE = 500;
const FRAMES_PER_CYCLE = 25;
const SCROLLING_FRAMES_PER_CYCLE = 20;

function layOutArticle(
  context: SceneContext,
  textWidth: number,
): { paragraphs: Paragraph[]; articleBottom: number } {
  const getRandom = createRandom(4);
  const paragraphs: Paragraph[] = [];
  let top = CONTENT_TOP + 16;
  while (paragraphs.length < PARAGRAPH_COUNT) {
    const sentences = range(SENTENCES_PER_PARAGRAPH).map(
      () => SAMPLE_SENTENCES[Math.floor(getRandom() * SAMPLE_SENTENCES.length)],
    );
    const lines = wrapText(context, PARAGRAPH_INDENT + sentences.join(''), textWidth, TEXT_STYLE);
    const bottom = top + lines.length * TEXT_STYLE.lineHeight;
    paragraphs.push({ lines, top, bottom });
    top = bottom + PARAGRAPH_GAP;
  }
  return { paragraphs, articleBottom: top };
}

function getScrollDistance(frameIndex: number): number {
  const progress = Math.min(1, (frameIndex % FRAMES_PER_CYCLE) / SCROLLING_FRAMES_PER_CYCLE);
  const easedProgress = 1 - (1 - progress) ** 2;
  return Math.round(SCROLL_DISTANCE * (Math.floor(frameIndex / FRAMES_PER_CYCLE) + easedProgress));
}

/** Dense text: a decelerating 500 px scroll for 2 s of every 2.5 s. It restarts at the end of the article. */
export function createScrollingScene(context: SceneContext, viewport: Viewport): DrawFrame {
  const { paragraphs, articleBottom } = layOutArticle(context, viewport.width - 2 * HORIZONTAL_PADDING);
  const scrollRange = Math.max(1, articleBottom - viewport.height);

  return (frameIndex) => {
    const scrollTop = getScrollDistance(frameIndex) % scrollRange;
    fillViewport(context, viewport, '#fff');
    for (const { lines, top, bottom } of paragraphs) {
      const isVisible = bottom > scrollTop && top < scrollTop + viewport.height;
      if (isVisible) drawLines(context, lines, HORIZONTAL_PADDING, top - scrollTop, TEXT_STYLE);
    }
    drawAppBars(context, viewport, '←　閱讀：認識臺灣的自然與人文');
  };
}
