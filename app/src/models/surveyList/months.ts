/** Returns the first day of the month of date. Both are wall-clock "YYYY-MM-DD". */
export function getMonthStart(date: string): string {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

export function addMonths(monthStart: string, monthCount: number): string {
  const date = new Date(`${monthStart}T00:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonthStart(date.toISOString());
}
