import type { LocalFile } from './types';

/** Durable files are addressed by name, because iOS changes their absolute path on each app update. */
export interface FileStore {
  /** Moves a temporary file to storage that the system never purges. */
  saveFile(file: LocalFile, fileName: string): Promise<void>;
  /** Resolves to null when no file has that name. */
  getFileUri(fileName: string): Promise<string | null>;
  /** Does nothing when no file has that name. */
  deleteFile(fileName: string): Promise<void>;
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
}
