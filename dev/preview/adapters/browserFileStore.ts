import type { FileStore } from '@amberlane/driver/src/adapters/fileStore';
import type { LocalFile } from '@amberlane/driver/src/adapters/types';

const CACHE_NAME_KEY = 'device:fileCacheName';

export function createTemporaryFile(blob: Blob): LocalFile {
  return { uri: URL.createObjectURL(blob), mimeType: blob.type };
}

async function readBlob({ uri }: LocalFile): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

function getCacheKey(fileName: string): string {
  return `/files/${encodeURIComponent(fileName)}`;
}

/** Files exceed the session storage quota, so they are kept in a Cache Storage cache that is named per tab. */
export function createBrowserFileStore(): FileStore {
  const cacheName = sessionStorage.getItem(CACHE_NAME_KEY) ?? crypto.randomUUID();
  sessionStorage.setItem(CACHE_NAME_KEY, cacheName);

  return {
    async saveFile(file, fileName) {
      const cache = await caches.open(cacheName);
      await cache.put(getCacheKey(fileName), new Response(await readBlob(file)));
    },
    async getFileUri(fileName) {
      const response = await caches.match(getCacheKey(fileName), { cacheName });
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    async deleteFile(fileName) {
      const cache = await caches.open(cacheName);
      await cache.delete(getCacheKey(fileName));
    },
    async appendToForm(form, fieldName, file) {
      form.append(fieldName, await readBlob(file));
    },
  };
}
