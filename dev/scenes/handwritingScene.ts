import { clamp, sumBy } from 'es-toolkit';
import { CONTENT_TOP, drawAppBars, drawLines, fillViewport, SERIF_FONT, wrapText } from './drawing';
import { createRandom } from './random';
import { SCENE_FRAME_RATE, type DrawFrame, type SceneContext, type Viewport } from './scene';

interface Point {
  x: number;
  y: number;
}

interface Segment {
  start: Point;
  end: Point;
}

type Rectangle = Point & Viewport;

interface QuestionLayout {
  lines: string[];
  top: number;
  answerBox: Rectangle;
}

const QUESTIONS = [
  '解一元一次方程式 3x＋7＝22，並寫出完整的計算過程與驗算。',
  '小明買了 4 枝原子筆和 1 本 35 元的筆記本，共付 95 元，每枝原子筆多少元？',
  '一個長方形的長比寬多 6 公分，周長為 48 公分，求此長方形的面積。',
  '計算 (－12)÷4＋5×(－3)－(－8) 的值，並說明運算的先後順序。',
  '爸爸今年 42 歲，小華今年 12 歲，幾年後爸爸的年齡是小華的 3 倍？',
  '求 84 與 126 的最大公因數及最小公倍數，並以標準分解式表示。',
];
const ANSWER_LINES = ['3x+7=22', '3x=22-7=15', 'x=5   15+7=22'];

// Each stroke is a polyline on a 10 x 10 grid, and each two-digit token is one (x, y) point.
const GLYPH_STROKES: Record<string, string[]> = {
  '1': ['32 50 59'],
  '2': ['12 40 71 73 19 89'],
  '3': ['11 50 72 44 76 68 39 18'],
  '5': ['70 20 14 54 76 68 39 18'],
  '7': ['10 80 39'],
  x: ['13 79', '73 19'],
  '+': ['15 85', '42 48'],
  '-': ['15 85'],
  '=': ['14 84', '17 87'],
};

const FRAMES_PER_ANSWER = 20 * SCENE_FRAME_RATE;
/** The frames of one answer in which the pen moves. */
const WRITING_RANGES = [
  { start: 5, end: 45 },
  { start: 65, end: 115 },
  { start: 145, end: 185 },
];

const QUESTION_STYLE = { font: `18px ${SERIF_FONT}`, lineHeight: 26 };
const COLUMN_GAP = 28;
const ROW_GAP = 12;
const VERTICAL_PADDING = 16;
const MIN_COLUMN_WIDTH = 480;
const MIN_ANSWER_HEIGHT = 130;
const RULE_SPACING = 43;

function layOutQuestions(context: SceneContext, { width, height }: Viewport): QuestionLayout[] {
  const columnCount = Math.max(1, Math.floor((width - COLUMN_GAP) / (MIN_COLUMN_WIDTH + COLUMN_GAP)));
  const columnWidth = (width - COLUMN_GAP) / columnCount - COLUMN_GAP;
  const rowCount = Math.ceil(QUESTIONS.length / columnCount);
  const gridHeight = height - CONTENT_TOP - 2 * VERTICAL_PADDING;
  const texts = QUESTIONS.map((question, index) => {
    const lines = wrapText(context, `${index + 1}. ${question}`, columnWidth, QUESTION_STYLE);
    return { lines, textHeight: lines.length * QUESTION_STYLE.lineHeight + 6 };
  });
  const rowHeight = Math.max(
    Math.floor((gridHeight + ROW_GAP) / rowCount) - ROW_GAP,
    ...texts.map(({ textHeight }) => textHeight + MIN_ANSWER_HEIGHT),
  );

  return texts.map(({ lines, textHeight }, index) => {
    const x = COLUMN_GAP + (index % columnCount) * (columnWidth + COLUMN_GAP);
    const top = CONTENT_TOP + VERTICAL_PADDING + Math.floor(index / columnCount) * (rowHeight + ROW_GAP);
    return {
      lines,
      top,
      answerBox: { x, y: top + textHeight, width: columnWidth, height: rowHeight - textHeight },
    };
  });
}

function createAnswerSegments(answerBox: Rectangle, getRandom: () => number): Segment[] {
  const glyphWidth = Math.min(28, answerBox.width / 20);
  const segments: Segment[] = [];

  function addStroke(stroke: string, lineIndex: number, columnIndex: number): void {
    let start: Point | undefined;
    for (const [gridX, gridY] of stroke.split(' ')) {
      const end = {
        x: answerBox.x + 16 + (columnIndex + Number(gridX) / 12) * glyphWidth + getRandom() * 2,
        y: answerBox.y + 8 + lineIndex * RULE_SPACING + Number(gridY) * 3.2 + getRandom() * 3,
      };
      if (start) segments.push({ start, end });
      start = end;
    }
  }

  ANSWER_LINES.forEach((line, lineIndex) => {
    Array.from(line).forEach((glyph, columnIndex) => {
      for (const stroke of GLYPH_STROKES[glyph] ?? []) addStroke(stroke, lineIndex, columnIndex);
    });
  });
  return segments;
}

function countWritingFrames(frameCount: number): number {
  return sumBy(WRITING_RANGES, ({ start, end }) => clamp(frameCount, start, end) - start);
}

/** Returns the written share of the worksheet, from 0 to 1. It restarts after the last answer. */
function getProgress(frameIndex: number): number {
  const answerIndex = Math.floor(frameIndex / FRAMES_PER_ANSWER) % QUESTIONS.length;
  const answerProgress =
    countWritingFrames(frameIndex % FRAMES_PER_ANSWER) / countWritingFrames(FRAMES_PER_ANSWER);
  return (answerIndex + answerProgress) / QUESTIONS.length;
}

function drawQuestion(context: SceneContext, { lines, top, answerBox }: QuestionLayout): void {
  const { x, y, width, height } = answerBox;
  drawLines(context, lines, x, top, QUESTION_STYLE);
  context.fillStyle = '#d5dce5';
  for (let offset = RULE_SPACING; offset < height; offset += RULE_SPACING) {
    context.fillRect(x, y + offset, width, 1);
  }
  context.strokeStyle = '#8a94a0';
  context.lineWidth = 1;
  context.strokeRect(x + 0.5, y + 0.5, width - 1, height - 1);
}

function drawInk(context: SceneContext, segments: Segment[], progress: number): void {
  const drawnCount = segments.length * progress;
  context.strokeStyle = '#1238a8';
  context.lineWidth = 2.6;
  context.lineCap = 'round';
  segments.slice(0, Math.ceil(drawnCount)).forEach(({ start, end }, index) => {
    const fraction = Math.min(1, drawnCount - index);
    context.beginPath();
    context.moveTo(start.x, start.y);
    context.lineTo(start.x + (end.x - start.x) * fraction, start.y + (end.y - start.y) * fraction);
    context.stroke();
  });
}

/** Pen input on a worksheet: one of six answers per 20 s, each with 13 s of writing and 7 s of pauses. */
export function createHandwritingScene(context: SceneContext, viewport: Viewport): DrawFrame {
  const questions = layOutQuestions(context, viewport);
  const getRandom = createRandom(1);
  const segments = questions.flatMap(({ answerBox }) => createAnswerSegments(answerBox, getRandom));

  return (frameIndex) => {
    fillViewport(context, viewport, '#fff');
    for (const question of questions) drawQuestion(context, question);
    drawInk(context, segments, getProgress(frameIndex));
    drawAppBars(context, viewport, '←　七年級數學　第三章學習單　　筆　螢光筆　橡皮擦　復原');
  };
}
