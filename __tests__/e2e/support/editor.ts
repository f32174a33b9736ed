import { expect, type Page } from '@playwright/test';
import { pressButton } from './actions';

export function getNoteBody(page: Page) {
  return page.getByTitle('筆記編輯器').contentFrame().getByRole('textbox', { name: '筆記內容' });
}

export async function focusNoteBody(page: Page) {
  // The app writes the body after the editor's page has loaded.
  await expect(getNoteBody(page).locator('*').first()).toBeAttached();
  await getNoteBody(page).click();
}

export async function openNewNote(page: Page, previewUrl = '/') {
  await page.goto(previewUrl);
  await pressButton(page, '書包');
  await pressButton(page, '新增筆記');
  await focusNoteBody(page);
}

/** Restarts the app and opens the stored note whose title starts with `title`. */
export async function openStoredNote(page: Page, title: string) {
  await page.goto('/');
  await pressButton(page, '書包');
  await pressButton(page, new RegExp(`^${title}`));
}
