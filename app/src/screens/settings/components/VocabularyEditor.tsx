import { MAX_VOCABULARY_TERM_COUNT, MAX_VOCABULARY_TERM_LENGTH } from '@sayline/contracts';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useActions } from '../../../session/use-session';
import { addTerms } from '../add-terms';

const LIMITS = { maxLength: MAX_VOCABULARY_TERM_LENGTH, maxCount: MAX_VOCABULARY_TERM_COUNT };

interface VocabularyEditorProps {
  vocabulary: string[];
  draftRef: RefObject<string>;
}

export function VocabularyEditor({ vocabulary, draftRef }: VocabularyEditorProps): ReactElement {
  const { t } = useTranslation('settings');
  const { updateSettings } = useActions();
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useState(draftRef.current);
  const [error, setError] = useState<string | null>(null);

  function changeText(newText: string): void {
    draftRef.current = newText;
    setText(newText);
    setError(null);
  }

  function showSaveError(saveError: unknown): void {
    setError(getErrorMessage(saveError));
  }

  /** Keeps the text when the user has typed on during the save. */
  function clearSubmittedText(): void {
    if (draftRef.current === text) {
      changeText('');
    }
  }

  function submitText(): void {
    const result = addTerms(vocabulary, text);
    if ('error' in result) {
      setError(t(`vocabulary.${result.error}`, LIMITS));
    } else {
      updateSettings(result).then(clearSubmittedText, showSaveError);
    }
  }

  function removeTerm(removedTerm: string): void {
    updateSettings({ vocabulary: vocabulary.filter(term => term !== removedTerm) }).catch(
      showSaveError,
    );
  }

  return (
    <>
      <TextField
        label={t('vocabulary.field')}
        placeholder={t('vocabulary.placeholder')}
        value={text}
        error={error}
        // A single-line field would turn the line breaks of a pasted list into spaces.
        multiline
        className="max-h-32"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <Button label={t('vocabulary.add')} isDisabled={text.trim() === ''} onPress={submitText} />
      {vocabulary.length === 0 ? (
        <Text variant="caption" color="muted-foreground" className="py-3 text-center">
          {t('vocabulary.empty')}
        </Text>
      ) : (
        <View className="flex-row flex-wrap gap-x-2">
          {[...vocabulary].reverse().map(term => (
            <Chip
              key={term}
              label={term}
              accessibilityLabel={t('vocabulary.remove', { term })}
              icon={X}
              iconColor="muted-foreground"
              onPress={() => removeTerm(term)}
            />
          ))}
        </View>
      )}
    </>
  );
}
