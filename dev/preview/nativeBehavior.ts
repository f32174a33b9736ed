import { AccessibilityInfo, Appearance, Dimensions } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { previewOptions } from './previewOptions';

/** Icons, and the text that sets `allowFontScaling={false}`, which react-native-web omits from the DOM. */
const FIXED_SIZE_TEXT_SELECTOR = `[style*='ionicons'], [role='toolbar'], [aria-hidden][style*='background-color']`;

function addStyleSheet(cssText: string): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: cssText }));
}

/** Chromium applies text-size-adjust only while it emulates a mobile device. */
function emulateFontScale(fontScale: number): void {
  addStyleSheet(`
    #root, input, textarea { text-size-adjust: ${fontScale * 100}% }
    ${FIXED_SIZE_TEXT_SELECTOR} { text-size-adjust: 100% }`);
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
}

/** Keyboard focus stands in for the screen reader's. */
function moveFocusInto(element: HTMLElement): void {
  if (element.contains(document.activeElement)) return;
  element.tabIndex = -1;
  element.focus();
}

/** Adds what React Native does on a phone and react-native-web omits. */
export function emulateNativeBehavior(): void {
  // A multiline TextInput grows with its text.
  addStyleSheet(`textarea { field-sizing: content } [role='dialog'] { outline: none }`);
  // Detaches the inactive tab.
  enableScreens();
  emulateFontScale(previewOptions.fontScale);
  // Chromium drops the change event of a MediaQueryList that is read before the event, so each read gets its own.
  Appearance.getColorScheme = () => (matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light');
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: moveFocusInto });
}
