/** Runs work outside of HTTP requests, so that failures are logged and shutdown waits for it. */
export function createTaskRunner(logger) {
  const pendingTasks = new Set();
  const timers = [];

  /** Runs `task` now. The returned promise never rejects. */
  function runTask(name, task) {
    const promise = (async () => task())()
      .catch((error) => logger.error({ err: error, task: name }, 'Task failed'))
      .finally(() => pendingTasks.delete(promise));
    pendingTasks.add(promise);
    return promise;
  }

  /** Runs `task` every `intervalMs`, skipping a tick while the previous run is unfinished. */
  function scheduleTask(name, intervalMs, task) {
    let isRunning = false;
    const timer = setInterval(async () => {
      if (isRunning) return;
      isRunning = true;
      await runTask(name, task);
      isRunning = false;
    }, intervalMs);
    timers.push(timer);
  }

  async function stopTasks() {
    timers.forEach(clearInterval);
    while (pendingTasks.size > 0) await Promise.all(pendingTasks);
  }

  return { runTask, scheduleTask, stopTasks };
}
