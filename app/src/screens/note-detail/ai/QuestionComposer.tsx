import {
  countCodePoints,
  MAX_QUESTION_LENGTH,
  normalizeText,
  questionSchema,
} from '@sayline/contracts';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinClassNames } from '../../../components/class-names';
import { ErrorText } from '../../../components/ErrorText';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { Text } from '../../../components/Text';

const COUNTER_THRESHOLD = 400;

interface QuestionComposerProps {
  text: string;
  onChangeText(text: string): void;
  isDisabled: boolean;
  isSending: boolean;
  onSend(): void;
}

export function QuestionComposer({
  text,
  onChangeText,
  isDisabled,
  isSending,
  onSend,
}: QuestionComposerProps): ReactElement {
  const { t } = useTranslation('ai');
  const length = countCodePoints(normalizeText(text));
  const canSend = !isDisabled && !isSending && questionSchema.safeParse(text).success;

  return (
    <View className="gap-1.5 px-4 py-2">
      {length >= COUNTER_THRESHOLD && (
        <View className="flex-row flex-wrap items-center justify-end gap-x-2">
          <View className="grow basis-2/3">
            {length > MAX_QUESTION_LENGTH && (
              <ErrorText message={t('question.tooLong', { max: MAX_QUESTION_LENGTH })} />
            )}
          </View>
          <Text variant="caption" color="muted-foreground" isTabular>
            {t('question.count', { current: length, max: MAX_QUESTION_LENGTH })}
          </Text>
        </View>
      )}
      <View className="flex-row items-end gap-2">
        <Input
          aria-label={t('question.label')}
          placeholder={t('question.label')}
          value={text}
          onChangeText={onChangeText}
          readOnly={isDisabled}
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="send"
          onSubmitEditing={canSend ? onSend : undefined}
          className={joinClassNames(
            'max-h-[104px] flex-1 rounded-[22px] bg-input-background px-4 py-3',
            isDisabled && 'opacity-40',
          )}
        />
        <IconButton
          icon={ArrowUp}
          label={t('question.send')}
          variant="filled"
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
    </View>
  );
}
