import type { Page } from '@playwright/test';
import { subDays, subMinutes } from 'date-fns';

export const MEGABYTE = 1024 * 1024;

export const SAMPLE_LINKS = [
  { title: '方程式練習', url: 'https://practice.school.example/' },
  { title: '天平模擬實驗', url: 'https://lab.school.example/' },
  { title: '繪圖計算機', url: 'https://graph.school.example/' },
  { title: '國語辭典', url: 'https://dictionary.school.example/' },
];

export function getPastDateTime(dayCount: number) {
  return subMinutes(subDays(Date.now(), dayCount), 5).toISOString();
}

export function createNote(title: string, bodyHtml: string, ageDays = 0, classId = 'earlier-class') {
  const time = getPastDateTime(ageDays);
  const id = crypto.randomUUID();
  return { id, classId, className: '七年甲班 數學', title, bodyHtml, createdAt: time, updatedAt: time };
}

export function createSampleNotes(classId?: string) {
  return [
    createNote(
      '移項的規則',
      '<div>移到等號另一邊要<b>變號</b>：</div><ul><li>加變減，減變加</li><li>乘變除，除變乘</li></ul>' +
        '<h2>解題步驟</h2><ol><li>去括號、去分母</li><li>有 x 的移到左邊</li><li>代回去<b>驗算</b></li></ol>',
      0,
      classId,
    ),
    createNote('正負數', '<div>負負得正，數線上越右邊的數越大，絕對值是到原點的距離</div>', 1),
    createNote('段考複習清單', '<div>負數的四則運算、科學記號、最大公因數</div>', 4),
    createNote('小美的解法', '<div>先同乘以 6 去分母，算起來比較快</div>', 10),
  ];
}

/** The record of a file from an earlier lesson. Its content is not stored. */
function createFileRecord(fileName: string, sizeBytes: number, ageDays: number) {
  const id = crypto.randomUUID();
  return {
    id,
    classId: 'earlier-class',
    className: '七年甲班 自然',
    transferId: id,
    storagePath: id,
    fileName,
    mimeType: 'application/octet-stream',
    sizeBytes,
    localPath: id,
    status: 'done',
    failureReason: null,
    isOpened: true,
    offeredAt: getPastDateTime(ageDays),
    receivedAt: getPastDateTime(ageDays),
  };
}

export function createSampleFiles() {
  return [createFileRecord('黑板照片 (2).jpg', 1_900_000, 3), createFileRecord('實驗紀錄表.docx', 88_000, 4)];
}

export function createOutgoingFile(fileName: string, sizeBytes = MEGABYTE) {
  return { fileName, mimeType: 'application/octet-stream', content: new Uint8Array(sizeBytes) };
}

/** Writes `records` to the preview's storage before each page load. */
export async function seedRecords(page: Page, collectionName: string, records: { id: string }[]) {
  const entries = records.map((data) => [
    `${collectionName}/${data.id}`,
    JSON.stringify({ version: 1, data }),
  ]);
  await page.addInitScript((items) => Object.assign(sessionStorage, items), Object.fromEntries(entries));
}
