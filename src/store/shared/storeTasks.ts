interface ObservableStore<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
}

/** Resolves as soon as `predicate` holds for the store's state. */
export function waitForState<State>(
  store: ObservableStore<State>,
  predicate: (state: State) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    function checkState() {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/**
 * Runs one job at a time for as long as `selectJob` returns one. After `runJob`
 * resolves false, the worker waits for the next state change.
 */
export function startWorker<State, Job>(
  store: ObservableStore<State>,
  selectJob: (state: State) => Job | undefined,
  runJob: (job: Job) => Promise<boolean | void>,
): void {
  let isRunning = false;

  async function runJobs() {
    const job = selectJob(store.getState());
    if (isRunning || job === undefined) {
      return;
    }
    isRunning = true;
    const shouldContinue = (await runJob(job)) ?? true;
    isRunning = false;
    if (shouldContinue) {
      runJobs();
    }
  }

  store.subscribe(runJobs);
}
