// Dates and times are stored as wall-clock strings, so no time zone can shift them.

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "YYYY-MM-DD" in the device's time zone. */
export function formatWallClockDate(instant: Date): string {
  return [instant.getFullYear(), instant.getMonth() + 1, instant.getDate()]
    .map(padTwoDigits)
    .join('-');
}

/** Returns "HH:mm" in the device's time zone. */
export function formatWallClockTime(instant: Date): string {
  return [instant.getHours(), instant.getMinutes()].map(padTwoDigits).join(':');
}

/** Returns local noon, because daylight saving skips midnight in some time zones. */
export function parseWallClockDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

/** Returns the local time on a fixed date on which no time zone changes its offset. */
export function parseWallClockTime(time: string): Date {
  return new Date(`2025-01-15T${time}:00`);
}

export function subtractYears(date: string, yearCount: number): string {
  const year = Number(date.slice(0, 4)) - yearCount;
  return `${year}${date.slice(4).replace('-02-29', '-02-28')}`;
}
