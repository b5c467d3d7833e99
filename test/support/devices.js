import {createPhoneStore} from 'store/phone/createPhoneStore';
import {createWatchStore} from 'store/watch/createWatchStore';
import {
  createPhoneConditions,
  createWatchConditions,
} from '../../dev/fakes/conditions';
import {FakeLink} from '../../dev/fakes/FakeLink';
import {FakePhone} from '../../dev/fakes/FakePhone';
import {FakeWatch} from '../../dev/fakes/FakeWatch';

/** Local time, so that formatted dates are equal in every time zone. */
export const START_MS = new Date(2026, 9, 9, 19, 0).getTime();

/** Installs fake timers and returns a linked watch and phone with empty disks. */
export function createDevices() {
  jest.useRealTimers();
  jest.useFakeTimers({now: START_MS});
  const link = new FakeLink();
  const watch = new FakeWatch(link, createWatchConditions());
  const phone = new FakePhone(link, createPhoneConditions());
  const vibrations = [];
  watch.onVibrate = vibration => vibrations.push(vibration);
  return {link, watch, phone, vibrations};
}

/** Advances fake time and runs the promise chains that it unblocks. */
export function advanceTimers(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts an app process without its UI, as the headless task does. */
export function launchStore(device) {
  const services = device.launch();
  const createStore =
    device instanceof FakeWatch ? createWatchStore : createPhoneStore;
  return {services, store: createStore(services)};
}

/** Collects the device's native calls from now on. */
export function recordOperations(device) {
  const operations = [];
  device.onOperation = (name, targets) => operations.push({name, targets});
  return operations;
}

/** Kills the process immediately before the first matching native call. */
export function killBefore(device, operationName) {
  device.onOperation = name => {
    if (name === operationName) {
      device.onOperation = () => {};
      device.kill();
    }
  };
}

export function readRecord(device, key) {
  return JSON.parse(device.disk.records.get(key)).data;
}

export function readRecords(device, keyPrefix) {
  return [...device.disk.records.keys()]
    .filter(key => key.startsWith(keyPrefix))
    .map(key => readRecord(device, key));
}

export function listFiles(device) {
  return [...device.disk.files.keys()];
}
