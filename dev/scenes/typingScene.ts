import {
  ACCENT_COLOR,
  CONTENT_TOP,
  drawAppBars,
  drawBulletList,
  drawLines,
  fillViewport,
  SANS_FONT,
  wrapText,
  type TextStyle,
} from './drawing';
import { SAMPLE_SENTENCES } from './sampleSentences';
import { SCENE_FRAME_RATE, type DrawFrame, type SceneContext, type Viewport } from './scene';

const KEYS = Array.from('ㄅㄉˇˋㄓˊ˙ㄚㄞㄢㄆㄊㄍㄐㄔㄗㄧㄛㄟㄣㄇㄋㄎㄑㄕㄘㄨㄜㄠㄤㄈㄌㄏㄒㄖㄙㄩㄝㄡㄥ');
const KEYS_PER_ROW = 10;
const KEY_HEIGHT = 48;
const KEY_MARGIN = 3;
const KEYBOARD_PADDING = 4;
const CANDIDATE_BAR_HEIGHT = 36;
const CANDIDATE_TEXT = SAMPLE_SENTENCES.join('').replace(/[，。、]/g, '');
const TYPED_SENTENCE = SAMPLE_SENTENCES[5];

const FRAMES_PER_CYCLE = 70;
const TYPING_FRAMES_PER_CYCLE = 45;
const FRAMES_PER_KEY_PRESS = 3;
const KEY_PRESSES_PER_CHARACTER = 3;

const NOTE_PADDING = 36;
const HEADING_STYLE: TextStyle = { font: `bold 30px ${SANS_FONT}`, lineHeight: 54 };
const BODY_STYLE: TextStyle = { font: `20px ${SANS_FONT}`, lineHeight: 36 };
const KEY_STYLE: TextStyle = { font: `18px ${SANS_FONT}`, lineHeight: KEY_HEIGHT, align: 'center' };

function drawNote(
  context: SceneContext,
  viewport: Viewport,
  typedText: string,
  isCaretVisible: boolean,
): void {
  const width = viewport.width - 2 * NOTE_PADDING;
  const headingTop = CONTENT_TOP + 20;
  const headingLines = wrapText(context, '社會課筆記：臺灣的地形與氣候', width, HEADING_STYLE);
  drawLines(context, headingLines, NOTE_PADDING, headingTop, HEADING_STYLE);

  const top = headingTop + headingLines.length * HEADING_STYLE.lineHeight;
  const items = [...SAMPLE_SENTENCES.slice(0, 3), typedText];
  const { endX, endTop } = drawBulletList(context, items, { x: NOTE_PADDING, top, width }, BODY_STYLE);
  if (isCaretVisible) {
    context.fillStyle = ACCENT_COLOR;
    context.fillRect(Math.round(endX), endTop + 6, 2, 24);
  }
}

function drawKeyboard(
  context: SceneContext,
  { width, height }: Viewport,
  candidates: string,
  pressedKeyIndex: number | null,
): void {
  const cellWidth = (width - 2 * KEYBOARD_PADDING) / KEYS_PER_ROW;
  const cellHeight = KEY_HEIGHT + 2 * KEY_MARGIN;
  const keysTop = height - KEYBOARD_PADDING - (KEYS.length / KEYS_PER_ROW) * cellHeight;
  const candidatesTop = keysTop - CANDIDATE_BAR_HEIGHT;
  context.fillStyle = '#d7dbe0';
  context.fillRect(0, candidatesTop - KEYBOARD_PADDING, width, height);

  Array.from(candidates).forEach((candidate, index) => {
    drawLines(context, [candidate], 25 + index * 42, candidatesTop, {
      ...KEY_STYLE,
      lineHeight: CANDIDATE_BAR_HEIGHT,
    });
  });
  KEYS.forEach((key, index) => {
    const cellX = KEYBOARD_PADDING + (index % KEYS_PER_ROW) * cellWidth;
    const keyTop = keysTop + Math.floor(index / KEYS_PER_ROW) * cellHeight + KEY_MARGIN;
    context.fillStyle = index === pressedKeyIndex ? '#9db7e0' : '#fff';
    context.beginPath();
    context.roundRect(
      Math.round(cellX + KEY_MARGIN),
      keyTop,
      Math.round(cellWidth - 2 * KEY_MARGIN),
      KEY_HEIGHT,
      6,
    );
    context.fill();
    drawLines(context, [key], cellX + cellWidth / 2, keyTop, KEY_STYLE);
  });
}

/** Zhuyin input: 3.3 key presses a second for 4.5 s of every 7 s. The caret blinks at 1 Hz when idle. */
export function createTypingScene(context: SceneContext, viewport: Viewport): DrawFrame {
  return (frameIndex) => {
    const cycleFrameIndex = frameIndex % FRAMES_PER_CYCLE;
    const isTyping = cycleFrameIndex < TYPING_FRAMES_PER_CYCLE;
    const typingFrameCount =
      Math.floor(frameIndex / FRAMES_PER_CYCLE) * TYPING_FRAMES_PER_CYCLE +
      Math.min(cycleFrameIndex, TYPING_FRAMES_PER_CYCLE);
    const keyPressCount = Math.floor(typingFrameCount / FRAMES_PER_KEY_PRESS);
    const typedLength = Math.floor(keyPressCount / KEY_PRESSES_PER_CHARACTER) % (TYPED_SENTENCE.length + 1);
    const candidateOffset = (keyPressCount * 5) % CANDIDATE_TEXT.length;
    const candidates = isTyping ? CANDIDATE_TEXT.slice(candidateOffset, candidateOffset + 10) : '';
    const isKeyPressed = isTyping && cycleFrameIndex % FRAMES_PER_KEY_PRESS === 0;
    const isCaretVisible = isTyping || frameIndex % SCENE_FRAME_RATE < SCENE_FRAME_RATE / 2;

    fillViewport(context, viewport, '#fff');
    drawNote(context, viewport, TYPED_SENTENCE.slice(0, typedLength), isCaretVisible);
    drawKeyboard(context, viewport, candidates, isKeyPressed ? (keyPressCount * 17) % KEYS.length : null);
    drawAppBars(context, viewport, '←　筆記　　粗體　清單　標題');
  };
}
