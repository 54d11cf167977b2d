const GROUP_LENGTH = 4;
const CODE_LENGTH = 8;

/** Returns the first eight letters of typed or pasted text, in upper case. */
export function extractPairingCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z]/g, '')
    .slice(0, CODE_LENGTH);
}

/** Returns a complete or partial code in groups, such as "BCDF-GH". */
export function formatPairingCode(code: string): string {
  return code.length > GROUP_LENGTH ? `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}` : code;
}
