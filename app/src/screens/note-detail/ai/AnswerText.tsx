import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../../../components/Text';
import { isRightToLeft } from './answer-text';

interface AnswerTextProps extends Pick<TextProps, 'color' | 'className'> {
  text: string;
}

/** A question or a point, in the direction of its script. */
export function AnswerText({ text, ...textProps }: AnswerTextProps): ReactElement {
  return (
    <Text style={isRightToLeft(text) && styles.rightToLeft} {...textProps}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
