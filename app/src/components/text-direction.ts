import { getTextDirection } from '@sayline/contracts';
import type { TextStyle } from 'react-native';

const LETTER = /\p{L}/gu;
const HEBREW_OR_ARABIC_LETTER = /[\u05D0-\u05F2\u0620-\u06FF\u0750-\u077F]/g;
const RIGHT_TO_LEFT_STYLE: TextStyle = { writingDirection: 'rtl', textAlign: 'right' };

/** True when most letters of `text` are in a right-to-left script. */
export function isRightToLeft(text: string): boolean {
  const letterCount = text.match(LETTER)?.length ?? 0;
  const rightToLeftCount = text.match(HEBREW_OR_ARABIC_LETTER)?.length ?? 0;
  return rightToLeftCount > letterCount / 2;
}

/** The direction of text in `language`, a BCP-47 tag. */
export function getDirectionStyle(language: string | null | undefined): TextStyle | undefined {
  return language && getTextDirection(language) === 'rtl' ? RIGHT_TO_LEFT_STYLE : undefined;
}

/** The direction of text whose language is not stored, such as a title or an answer. */
export function getScriptStyle(text: string): TextStyle | undefined {
  return isRightToLeft(text) ? RIGHT_TO_LEFT_STYLE : undefined;
}
