import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const CONTROL_SELECTOR =
  ':is(button, input, textarea, [role=tab], [role=switch]):not([data-stand-in], [data-stand-in] *)';
/** The Latin terms that Taiwanese interfaces use, and the sample data's file extensions and hosts. */
const ALLOWED_LATIN_PATTERN = /QR Code|Wi-Fi|App|https|[KMG]B|\.(pdf|jpg|docx)|[\w.]+\.example/g;
/** The roles and states in an ARIA snapshot. */
const SNAPSHOT_SYNTAX_PATTERN = /^ *- '?\/?\w+|\[[\w=]+\]/gm;

export async function findAxeViolations(page: Page) {
  // Legacy mode runs in the page itself and opens no second tab.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('[data-stand-in]')
    .exclude('iframe[title=網頁]')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

export function findSmallTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => offsetWidth < 44 || offsetHeight < 44)
        .map(({ ariaLabel, textContent }) => ariaLabel ?? textContent),
    );
}

/** Searches the text and the accessible names. An untranslated key consists of English words too. */
export async function findEnglishWords(page: Page) {
  const snapshot = await page.locator('#root').ariaSnapshot();
  const text = snapshot.replace(SNAPSHOT_SYNTAX_PATTERN, '').replace(ALLOWED_LATIN_PATTERN, '');
  return text.match(/[A-Za-z]{2,}/g) ?? [];
}
