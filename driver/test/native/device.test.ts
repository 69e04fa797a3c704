import './support/nativeModules';
import { describe, expect, it, jest } from '@jest/globals';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking, Platform } from 'react-native';
import { createAppLifecycle } from '../../src/adapters/native/appLifecycle';
import { fileStore } from '../../src/adapters/native/fileStore';
import { links } from '../../src/adapters/native/links';
import { readNativeConfig } from '../../src/adapters/native/nativeConfig';
import { createNetworkMonitor } from '../../src/adapters/native/networkMonitor';
import { tokenStore } from '../../src/adapters/native/tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

describe('tokenStore', () => {
  const secureStore = jest.mocked(SecureStore);

  it('stores a token that is readable on a locked phone', async () => {
    await tokenStore.writeToken('token');

    expect(secureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  it('deletes the previous item before writing', async () => {
    const operations: string[] = [];
    secureStore.deleteItemAsync.mockImplementationOnce(async () => void operations.push('delete'));
    secureStore.setItemAsync.mockImplementationOnce(async () => void operations.push('write'));

    await tokenStore.writeToken('token');

    expect(operations).toEqual(['delete', 'write']);
  });

  it('does not report an unavailable keychain as a missing token', async () => {
    secureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));

    await expect(tokenStore.readToken()).rejects.toThrow('User interaction is not allowed');
  });
});

describe('fileStore', () => {
  function createCacheFile(content: string) {
    const file = new File(Paths.cache, 'photo.jpg');
    file.write(content);
    return { uri: file.uri, mimeType: 'image/jpeg' };
  }

  it('moves a saved file to the document directory', async () => {
    await fileStore.saveFile(createCacheFile('content'), 'moved.jpg');

    expect(await fileStore.getFileUri('moved.jpg')).toBe(`${Paths.document.uri}moved.jpg`);
  });

  it('replaces a file of the same name', async () => {
    await fileStore.saveFile(createCacheFile('first'), 'replaced.jpg');

    await fileStore.saveFile(createCacheFile('second'), 'replaced.jpg');

    expect(await new File(Paths.document, 'replaced.jpg').text()).toBe('second');
  });

  it('has no URI for a deleted file', async () => {
    await fileStore.saveFile(createCacheFile('content'), 'deleted.jpg');

    await fileStore.deleteFile('deleted.jpg');

    expect(await fileStore.getFileUri('deleted.jpg')).toBeNull();
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(fileStore.deleteFile('missing.jpg')).resolves.toBeUndefined();
  });

  it('appends a file as a React Native form part', async () => {
    const append = jest.fn();

    await fileStore.appendToForm({ append } as unknown as FormData, 'file', {
      uri: 'file:///cache/clip.m4a',
      mimeType: 'audio/mp4',
    });

    expect(append).toHaveBeenCalledWith('file', {
      uri: 'file:///cache/clip.m4a',
      name: 'clip.m4a',
      type: 'audio/mp4',
    });
  });
});

describe('networkMonitor', () => {
  it("probes the API's health endpoint instead of a third party", () => {
    createNetworkMonitor('https://api.test');

    expect(jest.mocked(NetInfo.configure).mock.lastCall).toMatchObject([
      { reachabilityUrl: 'https://api.test/health', useNativeReachability: false },
    ]);
  });

  it.each([
    [200, true],
    [503, false],
  ])('maps the probe status %d to reachable: %s', async (status, expectedResult) => {
    createNetworkMonitor('https://api.test');
    const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

    expect(await configuration?.reachabilityTest?.(new Response(null, { status }))).toBe(expectedResult);
  });

  it('does not report an unknown state as offline', () => {
    const listener = jest.fn();
    createNetworkMonitor('https://api.test').subscribe(listener);
    const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];

    for (const isInternetReachable of [undefined, null, true, false])
      emitState?.({ isInternetReachable } as NetInfoState);

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});

describe('links', () => {
  it("opens driving directions in the platform's maps app", async () => {
    await links.openDirections({ lat: 25.2, lon: -55.3 });

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.OS === 'ios'
        ? 'https://maps.apple.com/?dirflg=d&daddr=25.2,-55.3'
        : 'https://www.google.com/maps/dir/?api=1&travelmode=driving&destination=25.2,-55.3',
    );
  });

  it('dials a phone number without its punctuation', async () => {
    await links.dialPhoneNumber('+971 (4) 555-0100');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+97145550100');
  });

  it('rejects when no app handles the link', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));

    await expect(links.dialPhoneNumber('+97145550100')).rejects.toThrow('No activity found');
  });
});

describe('appLifecycle', () => {
  it('reports only the active state as active', () => {
    const listener = jest.fn();
    createAppLifecycle().subscribe(listener);
    const emitState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

    for (const state of ['inactive', 'background', 'active'] as const) emitState?.(state);

    expect(listener.mock.calls).toEqual([[false], [false], [true]]);
  });
});

describe('readNativeConfig', () => {
  it('removes the trailing slash from EXPO_PUBLIC_API_URL', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.test/';

    expect(readNativeConfig().apiUrl).toBe('https://api.test');
  });

  it('names EXPO_PUBLIC_API_URL when it is empty', () => {
    process.env.EXPO_PUBLIC_API_URL = '';

    expect(readNativeConfig).toThrow('EXPO_PUBLIC_API_URL is not set');
  });
});
