import type {Spec as SystemClockModule} from 'native/NativeSystemClock';

/** `Date` is the true time. The wall clock can be moved away from it. */
export class FakeSystemClock implements SystemClockModule {
  private bootCount = 1;
  private bootedAtMs = 0;
  private wallClockErrorMs = 0;

  getElapsedRealtimeMs = () => Date.now() - this.bootedAtMs;
  getUptimeMs = () => performance.now();
  getWallClockMs = () => Date.now() + this.wallClockErrorMs;
  getBootCount = () => this.bootCount;

  moveWallClock(deltaMs: number): void {
    this.wallClockErrorMs += deltaMs;
  }

  reboot(): void {
    this.bootCount += 1;
    this.bootedAtMs = Date.now();
  }
}
