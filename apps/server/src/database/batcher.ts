interface PendingCall<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Joins the calls made in one turn of the event loop into one call of `run`, whose result they all
 * receive. Under load, concurrent requests then share a round trip and a commit. An idle server
 * waits for nothing, and no result is kept afterwards.
 */
export function createBatcher<Input, Output>(run: (inputs: Input[]) => Promise<Output>) {
  let pendingCalls: PendingCall<Input, Output>[] = [];

  async function runPendingCalls(): Promise<void> {
    const calls = pendingCalls;
    pendingCalls = [];
    try {
      const output = await run(calls.map(({ input }) => input));
      for (const { resolve } of calls) resolve(output);
    } catch (error) {
      for (const { reject } of calls) reject(error);
    }
  }

  return function callInBatch(input: Input): Promise<Output> {
    if (pendingCalls.length === 0) setImmediate(() => void runPendingCalls());
    return new Promise((resolve, reject) => pendingCalls.push({ input, resolve, reject }));
  };
}
