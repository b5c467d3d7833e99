export type NativeTimers = Pick<
  typeof globalThis,
  'setTimeout' | 'clearTimeout'
>;

/** Receives each asynchronous native call with its keys or path. */
export type OperationObserver = (name: string, targets: string[]) => void;

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/**
 * The native side of one app process. Its timers run while JavaScript timers are
 * suspended. After `kill`, none of its calls has an effect or settles.
 */
export class FakeProcess {
  isAlive = true;
  private readonly cancellations = new Set<() => void>();

  constructor(
    private readonly timers: NativeTimers,
    private readonly onOperation: OperationObserver,
  ) {}

  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void {
    const {setTimeout, clearTimeout} = this.timers;
    const cancel = () => {
      clearTimeout(timer);
      this.cancellations.delete(cancel);
    };
    const timer = setTimeout(() => {
      cancel();
      if (this.isAlive) {
        callback();
      }
    }, delayMs);
    this.cancellations.add(cancel);
    return cancel;
  }

  async runOperation<Result>(
    name: string,
    targets: string[],
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    await this.hangIfKilled();
    this.onOperation(name, targets);
    try {
      return await (this.isAlive ? operation() : createPendingPromise());
    } finally {
      await this.hangIfKilled();
    }
  }

  kill(): void {
    this.isAlive = false;
    this.cancellations.forEach(cancel => cancel());
  }

  private hangIfKilled(): Promise<void> {
    return this.isAlive ? Promise.resolve() : createPendingPromise();
  }
}
