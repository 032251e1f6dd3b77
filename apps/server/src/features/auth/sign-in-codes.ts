import { randomInt } from 'node:crypto';
import type { Timestamp } from '@field-visit/domain';

export const SIGN_IN_CODE_LIFETIME_HOURS = 72;

// Without 0, 1, I, L and O, which are confused when read aloud or typed. 12 of these are 59 bits.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GROUP_COUNT = 3;
const GROUP_LENGTH = 4;
const HOUR_MS = 3_600_000;

export interface SignInCode {
  code: string;
  expiresAt: Timestamp;
}

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export function generateSignInCode(): SignInCode {
  return {
    code: Array.from({ length: GROUP_COUNT }, generateGroup).join('-'),
    expiresAt: new Date(Date.now() + SIGN_IN_CODE_LIFETIME_HOURS * HOUR_MS).toISOString(),
  };
}

/** The form that is hashed. A code is accepted in any case, with or without its hyphens. */
export function normalizeSignInCode(code: string): string {
  return code.toUpperCase().replace(/[\s-]/g, '');
}
