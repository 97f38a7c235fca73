import { countCodePoints, normalizeText } from '@sayline/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../i18n/use-error-message';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet, type SheetProps } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

interface TextPromptFormProps {
  label: string;
  initialValue?: string;
  maxCount: number;
  submitLabel?: string;
  /** Returns the message for invalid text, or null. Runs after the length checks. */
  validate?(text: string): string | null;
  /** Receives normalized text. A rejection is shown beside the field, which keeps its text. */
  onSubmit(text: string): Promise<unknown>;
  inputProps?: Partial<TextFieldProps>;
}

type TextPromptSheetProps = TextPromptFormProps &
  Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'description'>;

/** A sheet with one text field. Closing it with unsaved text asks first. */
export function TextPromptSheet({
  isOpen,
  onClose,
  title,
  description,
  ...formProps
}: TextPromptSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isEdited, setIsEdited] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function closeSheet(): void {
    setIsEdited(false);
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={isEdited ? () => setIsConfirmingDiscard(true) : closeSheet}
        canSwipeToClose={!isEdited}
        title={title}
        description={description}
      >
        <TextPromptForm {...formProps} onEditedChange={setIsEdited} onSaved={closeSheet} />
      </Sheet>
      <ConfirmDialog
        isOpen={isOpen && isConfirmingDiscard}
        title={t('textPrompt.discardTitle')}
        message={t('textPrompt.discardMessage')}
        confirmLabel={t('textPrompt.discard')}
        cancelLabel={t('textPrompt.keepEditing')}
        onConfirm={closeSheet}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

function TextPromptForm({
  label,
  initialValue = '',
  maxCount,
  submitLabel,
  validate,
  onSubmit,
  inputProps,
  onEditedChange,
  onSaved,
}: TextPromptFormProps & {
  onEditedChange(isEdited: boolean): void;
  onSaved(): void;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  function getValidationError(text: string): string | null {
    if (text === '') {
      return t('textPrompt.empty');
    }
    if (countCodePoints(text) > maxCount) {
      return t('textPrompt.tooLong', { count: maxCount });
    }
    return validate?.(text) ?? null;
  }

  function changeValue(text: string): void {
    setValue(text);
    setError(null);
    onEditedChange(text !== initialValue);
  }

  async function submitValue(): Promise<void> {
    const text = normalizeText(value);
    const validationError = getValidationError(text);
    setError(validationError);
    if (validationError || isSaving) {
      return;
    }
    setIsSaving(true);
    try {
      await onSubmit(text);
      onSaved();
    } catch (submitError) {
      setError(getErrorMessage(submitError));
      setIsSaving(false);
    }
  }

  return (
    <>
      <TextField
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        maxCount={maxCount}
        {...inputProps}
        label={label}
        value={value}
        error={error}
        onChangeText={changeValue}
        onSubmitEditing={submitValue}
      />
      <Button label={submitLabel ?? t('save')} isLoading={isSaving} onPress={submitValue} />
    </>
  );
}
