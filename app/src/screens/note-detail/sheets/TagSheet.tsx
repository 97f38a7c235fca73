import { countCodePoints, MAX_TAG_NAME_LENGTH, normalizeText } from '@sayline/contracts';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useTags } from '../../../database/hooks/use-library';
import type { TagSummary } from '../../../database/types';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useActions } from '../../../session/use-session';
import type { NoteSheetProps } from './NoteSheets';
import { suggestTags } from './suggest-tags';

export function TagSheet({ note, isOpen, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation('note');
  const allTags = useTags() ?? [];
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('tags.title')}>
      <TagForm note={note} allTags={allTags} onClose={onClose} />
    </Sheet>
  );
}

interface TagFormProps extends Omit<NoteSheetProps, 'isOpen'> {
  allTags: readonly TagSummary[];
}

function TagForm({ note, allTags, onClose }: TagFormProps): ReactElement {
  const { t } = useTranslation(['note', 'common']);
  const actions = useActions();
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const name = normalizeText(text);
  const attachedIds = new Set(note.tags.map(tag => tag.id));
  const { tags, isNewName } = suggestTags(allTags, attachedIds, name);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  /** Resolves to false when the change was refused, with the reason beside the field. */
  async function applyChange(change: Promise<unknown>): Promise<boolean> {
    try {
      await change;
      // The user may have started on the next name while this one was saved.
      setText(currentText => (currentText === text ? '' : currentText));
      setError(null);
      return true;
    } catch (changeError) {
      setError(getErrorMessage(changeError));
      return false;
    }
  }

  async function addTypedTag(): Promise<boolean> {
    if (countCodePoints(name) > MAX_TAG_NAME_LENGTH) {
      setError(t('common:textPrompt.tooLong', { count: MAX_TAG_NAME_LENGTH }));
      return false;
    }
    return name === '' || applyChange(actions.addTag(note.id, name));
  }

  function toggleTag(tagId: string): void {
    applyChange(
      attachedIds.has(tagId)
        ? actions.detachTag(note.id, tagId)
        : actions.attachTag(note.id, tagId),
    );
  }

  async function finishEditing(): Promise<void> {
    if (await addTypedTag()) {
      onClose();
    }
  }

  return (
    <>
      <TextField
        label={t('tags.name')}
        placeholder={t('tags.placeholder')}
        value={text}
        error={error}
        maxCount={MAX_TAG_NAME_LENGTH}
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={addTypedTag}
      />
      <View className="min-h-11 flex-row flex-wrap items-center gap-x-2">
        {isNewName && (
          <Chip
            label={t('tags.create', { name })}
            icon={Plus}
            variant="accent"
            onPress={addTypedTag}
          />
        )}
        {tags.map(tag => (
          <Chip
            key={tag.id}
            label={tag.name}
            icon={attachedIds.has(tag.id) ? Check : Plus}
            isSelected={attachedIds.has(tag.id)}
            onPress={() => toggleTag(tag.id)}
          />
        ))}
        {allTags.length === 0 && !isNewName && (
          <Text color="muted-foreground" className="shrink px-1">
            {t('tags.empty')}
          </Text>
        )}
      </View>
      <Button label={t('common:done')} onPress={finishEditing} />
    </>
  );
}
