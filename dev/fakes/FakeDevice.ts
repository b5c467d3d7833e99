import type {DevicePlatform} from 'services/deviceServices';
import type {DeviceConditions} from './conditions';
import {createFakeFileSystem, createFakeStorage, type FakeDisk} from './disk';
import type {DeviceRole, FakeLink} from './FakeLink';
import {FakeProcess, type OperationObserver} from './FakeProcess';
import {createFakePlayer, type Speaker} from './player';

/** The hardware of one device, which outlives the app's processes. */
export class FakeDevice<Conditions extends DeviceConditions> {
  process: FakeProcess | undefined;
  onOperation: OperationObserver = () => undefined;
  speaker: Speaker = () => () => undefined;

  // Captured now, so that a test can suspend the global timers later.
  private readonly timers = {setTimeout, clearTimeout};

  constructor(
    private readonly link: FakeLink,
    readonly conditions: Conditions,
    readonly disk: FakeDisk = {records: new Map(), files: new Map()},
  ) {}

  kill(): void {
    this.process?.kill();
  }

  /** Kills the current process and starts another. */
  protected startProcess(role: DeviceRole) {
    this.kill();
    const {disk, conditions} = this;
    const process = new FakeProcess(this.timers, (name, targets) =>
      this.onOperation(name, targets),
    );
    this.process = process;
    const platform: DevicePlatform = {
      storage: createFakeStorage(disk, conditions, process),
      fileSystem: createFakeFileSystem(disk, conditions, process),
      disk: {
        flushFile: path =>
          process.runOperation('flushFile', [path], () => undefined),
      },
      player: createFakePlayer(
        disk,
        conditions,
        process,
        (audioBase64, startMs) => this.speaker(audioBase64, startMs),
      ),
      deviceLink: this.link.connect(role, process),
    };
    return {process, platform};
  }
}
