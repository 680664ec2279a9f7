export type CancelTimer = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  getTime(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
