import { SIGN_IN_CODE_LENGTH } from '@/constants/limits';

/** Returns the code in typed or pasted text, which may be a whole email, or else its first digits. */
export function extractSignInCode(text: string): string {
  const normalized = text.normalize('NFKC');
  return /\b\d{6}\b/.exec(normalized)?.[0] ?? normalized.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
