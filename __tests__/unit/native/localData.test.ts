import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { clearBrowsingData, excludeFromBackup } from '../../../modules/local-data';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo', () => {
  const nativeModules = { LocalData: { clearBrowsingData: jest.fn(), excludeFromBackup: jest.fn() } };
  return { requireNativeModule: (name) => nativeModules[name] };
});

const nativeModule = requireNativeModule('LocalData');

beforeEach(() => jest.resetAllMocks());

describe('clearBrowsingData', () => {
  it('rejects when the native call fails', async () => {
    nativeModule.clearBrowsingData.mockRejectedValue(new Error('WebView is not installed'));

    await expect(clearBrowsingData()).rejects.toThrow('WebView is not installed');
  });
});

describe('excludeFromBackup', () => {
  it('passes directoryUri to the native module on iOS', async () => {
    Platform.OS = 'ios';

    await excludeFromBackup('file:///Documents/schoolbag/');

    expect(nativeModule.excludeFromBackup).toHaveBeenCalledWith('file:///Documents/schoolbag/');
  });

  it('makes no native call on Android', async () => {
    Platform.OS = 'android';

    await excludeFromBackup('file:///files/schoolbag/');

    expect(nativeModule.excludeFromBackup).not.toHaveBeenCalled();
  });
});
