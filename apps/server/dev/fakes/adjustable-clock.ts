import { parseDateTime } from '@salon/domain/amsterdam-time';
import type { Clock } from '../../src/providers/clock';

export class AdjustableClock implements Clock {
  private frozenTimeMs: number | undefined;
  private offsetMs = 0;

  getCurrentTime(): Date {
    return new Date((this.frozenTimeMs ?? Date.now()) + this.offsetMs);
  }

  /** Stops the clock at `time`. A string without an offset means Amsterdam time. */
  setTime(time: Date | string): void {
    this.frozenTimeMs = (typeof time === 'string' ? parseDateTime(time) : time).getTime();
    this.offsetMs = 0;
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  resetToSystemTime(): void {
    this.frozenTimeMs = undefined;
    this.offsetMs = 0;
  }
}
