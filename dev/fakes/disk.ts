import type {FileSystem} from 'services/audioFiles/fileSystem';
import type {KeyValueStorage} from 'services/keyValueStorage';
import type {DeviceConditions} from './conditions';
import type {FakeProcess} from './FakeProcess';

/** The part of `Map` that a fake disk needs. */
export interface StringMap {
  get(key: string): string | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string>;
}

export interface FakeDisk {
  records: StringMap;
  /** Base64 content by path. */
  files: StringMap;
}

const MAX_SQLITE_VARIABLE_COUNT = 999;

export const RECORDINGS_PATH = '/files/recordings';

export function createFakeStorage(
  {records}: FakeDisk,
  conditions: DeviceConditions,
  process: FakeProcess,
): KeyValueStorage {
  function runRead<Result>(
    name: string,
    keys: string[],
    getResult: () => Result,
  ) {
    return process.runOperation(name, keys, () => {
      if (keys.length > MAX_SQLITE_VARIABLE_COUNT) {
        throw new Error('SQLITE_ERROR: too many SQL variables');
      }
      if (conditions.recordReads === 'failing') {
        throw new Error('SQLITE_IOERR: disk I/O error');
      }
      return conditions.recordReads === 'hanging'
        ? new Promise<never>(() => undefined)
        : getResult();
    });
  }

  return {
    getAllKeys: () => runRead('getAllKeys', [], () => [...records.keys()]),
    getMany: keys =>
      runRead('getMany', keys, () =>
        Object.fromEntries(keys.map(key => [key, records.get(key) ?? null])),
      ),
    setMany: entries =>
      process.runOperation('setMany', Object.keys(entries), () => {
        if (conditions.recordWrites === 'failing') {
          throw new Error('SQLITE_FULL: database or disk is full');
        }
        Object.entries(entries).forEach(([key, value]) =>
          records.set(key, value),
        );
      }),
    removeMany: keys =>
      process.runOperation('removeMany', keys, () =>
        keys.forEach(key => records.delete(key)),
      ),
  };
}

export function createFakeFileSystem(
  {files}: FakeDisk,
  conditions: DeviceConditions,
  process: FakeProcess,
): FileSystem {
  const findPaths = (path: string) =>
    path.endsWith('.aac')
      ? [path].filter(filePath => files.get(filePath) !== undefined)
      : [...files.keys()].filter(filePath => filePath.startsWith(`${path}/`));

  function readFile(path: string): string {
    const content = files.get(path);
    if (content === undefined) {
      throw new Error(`ENOENT: no such file ${path}`);
    }
    return content;
  }

  function writeFile(path: string, content: string): void {
    const isFull = conditions.freeByteCount === 0;
    // A write to a full disk leaves a truncated file.
    files.set(path, isFull ? content.slice(0, 8) : content);
    if (isFull) {
      throw new Error(`ENOSPC: no space left for ${path}`);
    }
  }

  return {
    DocumentDirectoryPath: '/files',
    CachesDirectoryPath: '/cache',
    copyFile: (sourcePath, destinationPath) =>
      process.runOperation('copyFile', [sourcePath], () =>
        writeFile(destinationPath, readFile(sourcePath)),
      ),
    exists: path =>
      process.runOperation('exists', [path], () => findPaths(path).length > 0),
    getFSInfo: () =>
      process.runOperation('getFSInfo', [], () => ({
        freeSpace: conditions.freeByteCount,
      })),
    mkdir: path => process.runOperation('mkdir', [path], () => undefined),
    readDir: path =>
      process.runOperation('readDir', [path], () =>
        findPaths(path).map(filePath => ({
          size: atob(readFile(filePath)).length,
        })),
      ),
    readFile: path =>
      process.runOperation('readFile', [path], () => readFile(path)),
    unlink: path =>
      process.runOperation('unlink', [path], () =>
        findPaths(path).forEach(filePath => files.delete(filePath)),
      ),
    writeFile: (path, content) =>
      process.runOperation('writeFile', [path], () => writeFile(path, content)),
  };
}
