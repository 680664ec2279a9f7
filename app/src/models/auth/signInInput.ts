export const SIGN_IN_CODE_LENGTH = 6;

// Catches typing mistakes only; the server applies the full address grammar.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const CODE_PATTERN = /\d{3}[\s-]?\d{3}(?!\d)/;

/** Returns the trimmed, lower-case address, or null when text is not an address. */
export function parseEmailAddress(text: string): string | null {
  const email = text.trim().toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : null;
}

/** Returns the digits typed so far, or the complete code within pasted text. */
export function extractCodeDigits(text: string): string {
  const codeText = CODE_PATTERN.exec(text)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
