import { File, Paths } from 'expo-file-system';
import type { FileStore } from '../fileStore';

function getDurableFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

export const fileStore: FileStore = {
  async saveFile(file, fileName) {
    await new File(file.uri).move(getDurableFile(fileName), { overwrite: true });
  },
  async getFileUri(fileName) {
    const file = getDurableFile(fileName);
    return file.exists ? file.uri : null;
  },
  async deleteFile(fileName) {
    const file = getDurableFile(fileName);
    if (file.exists) file.delete();
  },
  async appendToForm(form, fieldName, { uri, mimeType }) {
    // React Native's XMLHttpRequest streams a part of this shape from disk. Expo's fetch rejects it.
    const filePart = { uri, name: Paths.basename(uri), type: mimeType };
    form.append(fieldName, filePart as unknown as Blob);
  },
};
