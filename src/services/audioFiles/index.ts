import type {Spec as DiskModule} from 'native/NativeDisk';
import {removePath, type FileSystem} from './fileSystem';

export interface AudioUsage {
  fileCount: number;
  byteCount: number;
}

/** The recordings directory. Files are addressed by name. */
export interface AudioFiles {
  getPath(fileName: string): string;
  createDirectory(): Promise<void>;
  exists(fileName: string): Promise<boolean>;
  /** Resolves null when the file does not exist. */
  readBase64(fileName: string): Promise<string | null>;
  /** Resolves once the file would survive a power loss. */
  writeBase64(fileName: string, contentBase64: string): Promise<void>;
  remove(fileName: string): Promise<void>;
  getUsage(): Promise<AudioUsage>;
  getFreeByteCount(): Promise<number>;
}

export function createAudioFiles(
  fileSystem: FileSystem,
  diskModule: DiskModule,
): AudioFiles {
  const directoryPath = `${fileSystem.DocumentDirectoryPath}/recordings`;
  const getPath = (fileName: string) => `${directoryPath}/${fileName}`;
  const createDirectory = () => fileSystem.mkdir(directoryPath);
  const exists = (fileName: string) => fileSystem.exists(getPath(fileName));

  return {
    getPath,
    createDirectory,
    exists,
    async readBase64(fileName) {
      return (await exists(fileName))
        ? fileSystem.readFile(getPath(fileName), 'base64')
        : null;
    },
    async writeBase64(fileName, contentBase64) {
      await createDirectory();
      await fileSystem.writeFile(getPath(fileName), contentBase64, 'base64');
      await diskModule.flushFile(getPath(fileName));
    },
    remove: fileName => removePath(fileSystem, getPath(fileName)),
    async getUsage() {
      await createDirectory();
      const files = await fileSystem.readDir(directoryPath);
      return {
        fileCount: files.length,
        byteCount: files.reduce((total, file) => total + file.size, 0),
      };
    },
    getFreeByteCount: async () => (await fileSystem.getFSInfo()).freeSpace,
  };
}
