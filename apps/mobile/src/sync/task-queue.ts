/** Returns a function that runs tasks one at a time, in call order. A failure affects no other. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Like a task queue for one task, except that calls made before a run starts share that run. */
export function createCoalescingRunner<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const enqueueTask = createTaskQueue();
  let waitingRun: Promise<Result> | null = null;
  return () =>
    (waitingRun ??= enqueueTask(() => {
      waitingRun = null;
      return task();
    }));
}
