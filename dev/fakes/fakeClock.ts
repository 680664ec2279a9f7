import type { CancelTimer, Clock } from '../../app/src/lib/clock';

/** Starts at the real time, and moves only when advanceTime is called. */
export class FakeClock implements Clock {
  private time = Date.now();
  private readonly timers = new Set<{ dueAt: number; callback: () => void }>();

  /** Moves the time forward in one step, then calls the timers that are due. */
  advanceTime(durationMs: number): void {
    this.time += durationMs;
    for (const timer of [...this.timers]) {
      if (timer.dueAt <= this.time && this.timers.delete(timer)) timer.callback();
    }
  }

  getTime(): number {
    return this.time;
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueAt: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }
}
