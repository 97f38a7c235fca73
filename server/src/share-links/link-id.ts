import { randomBytes } from 'node:crypto';

const LINK_ID_LENGTH = 22;
const LINK_ID_PATTERN = new RegExp(`^[\\w-]{${LINK_ID_LENGTH}}$`);

/** 22 random base64url characters: 132 bits. */
export function createLinkId(): string {
  return randomBytes(LINK_ID_LENGTH).toString('base64url').slice(0, LINK_ID_LENGTH);
}

export function isLinkId(text: string): boolean {
  return LINK_ID_PATTERN.test(text);
}
