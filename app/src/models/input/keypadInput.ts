/** Ignores digits only once typedValue exceeds max, so that a long number is never cut to fit. */
export function appendDigit(typedValue: number | null, digit: number, max: number): number {
  const value = typedValue ?? 0;
  return value > max ? value : value * 10 + digit;
}

/** Returns null once no digit is left. */
export function removeLastDigit(typedValue: number | null): number | null {
  return typedValue === null || typedValue < 10 ? null : Math.floor(typedValue / 10);
}
