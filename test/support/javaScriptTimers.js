/**
 * Wraps the global timers so that they can be suspended, as Android suspends
 * them for a paused activity. The fakes' native timers are not affected.
 */
export function installSuspendableTimers() {
  const overdueCallbacks = new Map();
  const timers = {callbackCount: 0, isSuspended: false};

  for (const name of ['Timeout', 'Interval']) {
    const setTimer = global[`set${name}`];
    const clearTimer = global[`clear${name}`];
    const setSuspendableTimer = (callback, delayMs) => {
      const timer = setTimer(() => {
        if (timers.isSuspended) {
          overdueCallbacks.set(timer, callback);
        } else {
          timers.callbackCount += 1;
          callback();
        }
      }, delayMs);
      return timer;
    };
    // Jest recognizes its fake timers by their properties.
    global[`set${name}`] = Object.assign(setSuspendableTimer, setTimer);
    global[`clear${name}`] = Object.assign(timer => {
      overdueCallbacks.delete(timer);
      clearTimer(timer);
    }, clearTimer);
  }

  timers.resume = () => {
    timers.isSuspended = false;
    overdueCallbacks.forEach(callback => callback());
    overdueCallbacks.clear();
  };
  return timers;
}
