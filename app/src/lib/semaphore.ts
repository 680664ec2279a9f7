/** Calling it again has no effect. */
export type ReleasePermit = () => void;

export interface Semaphore {
  /** Permits are granted in the order of the calls. */
  acquirePermit(): Promise<ReleasePermit>;
  runTask<Value>(task: () => Promise<Value>): Promise<Value>;
}

export function createSemaphore(permitCount: number): Semaphore {
  let freePermitCount = permitCount;
  const waiters: (() => void)[] = [];

  async function acquirePermit(): Promise<ReleasePermit> {
    if (freePermitCount > 0) freePermitCount -= 1;
    else await new Promise<void>((resolve) => waiters.push(resolve));

    let isReleased = false;
    return () => {
      if (isReleased) return;
      isReleased = true;

      const resumeWaiter = waiters.shift();
      if (resumeWaiter) resumeWaiter();
      else freePermitCount += 1;
    };
  }

  async function runTask<Value>(task: () => Promise<Value>): Promise<Value> {
    const releasePermit = await acquirePermit();
    try {
      return await task();
    } finally {
      releasePermit();
    }
  }

  return { acquirePermit, runTask };
}
