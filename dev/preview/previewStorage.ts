import { invariant, noop } from 'es-toolkit';
import type { KeyValueStorage } from '@/device/device';
import { previewOptions } from './previewOptions';

const SCHOOLBAG_KEY_PATTERN = /^(notes|files)\//;

let listingCount = 0;

/** sessionStorage survives a reload and is separate for each tab, so two tabs are two students. */
export const previewStorage: KeyValueStorage = {
  async getAllKeys() {
    // The first listing is the start-up read of the recent classes.
    listingCount += 1;
    invariant(
      previewOptions.storage !== 'unreadable' || listingCount === 1,
      'getAllKeys() fails because storage=unreadable',
    );
    return Object.keys(sessionStorage);
  },
  async multiGet(keys) {
    const readsSchoolbag = keys.some((key) => SCHOOLBAG_KEY_PATTERN.test(key));
    if (previewOptions.storage === 'stalled' && readsSchoolbag) await new Promise(noop);
    return keys.map((key) => [key, sessionStorage.getItem(key)]);
  },
  async setItem(key, value) {
    invariant(previewOptions.storage !== 'full', 'setItem() fails because storage=full');
    sessionStorage.setItem(key, value);
  },
  removeItem: async (key) => sessionStorage.removeItem(key),
};
