import { CONTENT_TOP, drawAppBars, drawBulletList, drawLines, fillViewport, SANS_FONT } from './drawing';
import { createRandom } from './random';
import { SAMPLE_SENTENCES } from './sampleSentences';
import { SCENE_FRAME_RATE, type DrawFrame, type SceneContext, type Viewport } from './scene';

const SLIDE_TITLES = ['臺灣的地形', '季風與降水', '水利與農業', '都市與環境'];
const FRAMES_PER_SLIDE = 5 * SCENE_FRAME_RATE;
const BAR_COUNT = 8;
const LINE_HEIGHT_RATIO = 1.8;

/** Returns the CSS unit `vmin`: 1% of the shorter edge. */
function getVmin({ width, height }: Viewport): number {
  return Math.min(width, height) / 100;
}

function drawBackground(context: SceneContext, viewport: Viewport, hue: number): void {
  // A 135 degree gradient that reaches its end color at the bottom right corner.
  const extent = (viewport.width + viewport.height - CONTENT_TOP) / 2;
  const gradient = context.createLinearGradient(0, CONTENT_TOP, extent, CONTENT_TOP + extent);
  gradient.addColorStop(0, '#fff');
  gradient.addColorStop(1, `hsl(${hue} 70% 85%)`);
  fillViewport(context, viewport, gradient);
}

function drawSlideText(context: SceneContext, viewport: Viewport, slideIndex: number): void {
  const vmin = getVmin(viewport);
  const x = 7 * vmin;
  const titleTop = CONTENT_TOP + 4 * vmin;
  const titleStyle = { font: `bold ${8 * vmin}px ${SANS_FONT}`, lineHeight: 8 * vmin * LINE_HEIGHT_RATIO };
  drawLines(context, SLIDE_TITLES.slice(slideIndex, slideIndex + 1), x, titleTop, titleStyle);
  drawBulletList(
    context,
    SAMPLE_SENTENCES.slice(slideIndex * 2, slideIndex * 2 + 2),
    { x, top: titleTop + titleStyle.lineHeight, width: viewport.width - 2 * x },
    { font: `${4 * vmin}px ${SANS_FONT}`, lineHeight: 4 * vmin * LINE_HEIGHT_RATIO },
  );
}

function drawBarChart(context: SceneContext, viewport: Viewport, seed: number, hue: number): void {
  const contentHeight = viewport.height - CONTENT_TOP;
  const chartX = 0.08 * viewport.width;
  const chartWidth = 0.84 * viewport.width;
  const axisY = Math.round(viewport.height - 0.06 * contentHeight);
  const barGap = 0.03 * chartWidth;
  const barWidth = Math.round((chartWidth + barGap) / BAR_COUNT - barGap);
  const fontSize = 3 * getVmin(viewport);
  const getRandom = createRandom(seed);

  for (let barIndex = 0; barIndex < BAR_COUNT; barIndex++) {
    const value = Math.round(25 + getRandom() * 75);
    const barHeight = Math.round((0.36 * contentHeight * value) / 100);
    const barX = Math.round(chartX + barIndex * (barWidth + barGap));
    context.fillStyle = `hsl(${hue} 60% 42%)`;
    context.fillRect(barX, axisY - barHeight, barWidth, barHeight);
    drawLines(context, [String(value)], barX + barWidth / 2, axisY - barHeight, {
      font: `${fontSize}px ${SANS_FONT}`,
      lineHeight: fontSize * LINE_HEIGHT_RATIO,
      color: '#fff',
      align: 'center',
    });
  }
  context.fillStyle = '#333';
  context.fillRect(chartX, axisY, chartWidth, 2);
}

/** One slide change every 5 s, without transitions. */
export function createSlidesScene(context: SceneContext, viewport: Viewport): DrawFrame {
  return (frameIndex) => {
    const slideIndex = Math.floor(frameIndex / FRAMES_PER_SLIDE) % SLIDE_TITLES.length;
    const hue = 200 + slideIndex * 55;
    drawBackground(context, viewport, hue);
    drawSlideText(context, viewport, slideIndex);
    drawBarChart(context, viewport, slideIndex + 7, hue);
    drawAppBars(context, viewport, `←　第三組報告　${slideIndex + 1} / ${SLIDE_TITLES.length}`);
  };
}
