import type {FakeDisk, StringMap} from '../fakes/disk';
import type {DeviceRole} from '../fakes/FakeLink';

function createLocalStorageMap(prefix: string): StringMap {
  return {
    get: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: key => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

/** A disk in `localStorage`, so that a reload acts as a force quit. */
export function createBrowserDisk(role: DeviceRole): FakeDisk {
  return {
    records: createLocalStorageMap(`${role}:record:`),
    files: createLocalStorageMap(`${role}:file:`),
  };
}
