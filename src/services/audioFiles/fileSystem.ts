/** The part of react-native-fs that the app uses. */
export interface FileSystem {
  readonly DocumentDirectoryPath: string;
  readonly CachesDirectoryPath: string;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  getFSInfo(): Promise<{freeSpace: number}>;
  mkdir(path: string): Promise<void>;
  readDir(path: string): Promise<{size: number}[]>;
  readFile(path: string, encoding: 'base64'): Promise<string>;
  unlink(path: string): Promise<void>;
  writeFile(path: string, content: string, encoding: 'base64'): Promise<void>;
}

/** Removes a file, or a directory with its contents, if it exists. */
export async function removePath(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  if (await fileSystem.exists(path)) {
    await fileSystem.unlink(path);
  }
}
