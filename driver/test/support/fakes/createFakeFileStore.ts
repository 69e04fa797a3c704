import type { FileStore } from '../../../src/adapters/fileStore';
import type { LocalFile } from '../../../src/adapters/types';

const CACHE_DIRECTORY = 'file:///cache/';
const DOCUMENT_DIRECTORY = 'file:///documents/';

export type FakeFileStore = ReturnType<typeof createFakeFileStore>;

export function createFakeFileStore() {
  const bytesByUri = new Map<string, Uint8Array<ArrayBuffer>>();
  let temporaryFileCount = 0;

  const listUris = (directory: string) => [...bytesByUri.keys()].filter((uri) => uri.startsWith(directory));

  function readBytes(uri: string) {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`No file exists at ${uri}`);
    return bytes;
  }

  const adapter: FileStore = {
    async saveFile({ uri }, fileName) {
      const bytes = readBytes(uri);
      bytesByUri.delete(uri);
      bytesByUri.set(DOCUMENT_DIRECTORY + fileName, bytes);
    },
    async getFileUri(fileName) {
      const uri = DOCUMENT_DIRECTORY + fileName;
      return bytesByUri.has(uri) ? uri : null;
    },
    async deleteFile(fileName) {
      bytesByUri.delete(DOCUMENT_DIRECTORY + fileName);
    },
    async appendToForm(form, fieldName, { uri, mimeType }) {
      form.append(fieldName, new Blob([readBytes(uri)], { type: mimeType }), 'upload');
    },
  };

  return {
    ...adapter,
    readBytes,
    createTemporaryFile(bytes: Uint8Array, mimeType: string): LocalFile {
      temporaryFileCount += 1;
      const uri = CACHE_DIRECTORY + temporaryFileCount;
      bytesByUri.set(uri, new Uint8Array(bytes));
      return { uri, mimeType };
    },
    getSavedFileNames: () => listUris(DOCUMENT_DIRECTORY).map((uri) => uri.slice(DOCUMENT_DIRECTORY.length)),
    purgeTemporaryFiles: () => listUris(CACHE_DIRECTORY).forEach((uri) => bytesByUri.delete(uri)),
  };
}
