import type { AiAnswer } from '@sayline/contracts';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { useErrorToast } from '../../../components/use-error-toast';
import { useActions } from '../../../session/use-session';
import { useCopyText } from '../hooks/use-copy-text';
import { formatAnswer } from './answer-text';

interface AnswerButtonsProps {
  answer: AiAnswer;
  /** The question, or the name of the preset. */
  heading: string;
  isOwner: boolean;
}

/** Copy, and for the note's owner, Delete with its confirmation. */
export function AnswerButtons({ answer, heading, isOwner }: AnswerButtonsProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const actions = useActions();
  const showErrorToast = useErrorToast();
  const copyText = useCopyText();
  // An id instead of a flag, because the list recycles this component for other answers.
  const [deletingAnswerId, setDeletingAnswerId] = useState<string | null>(null);

  function deleteAnswer(): void {
    setDeletingAnswerId(null);
    actions.deleteAnswer(answer.id).catch(showErrorToast);
  }

  return (
    <>
      {answer.points.length > 0 && (
        <IconButton
          icon={Copy}
          label={t('copyAnswer', { name: heading })}
          color="muted-foreground"
          onPress={() => copyText(formatAnswer(answer, heading))}
        />
      )}
      {isOwner && (
        <IconButton
          icon={Trash}
          label={t('deleteAnswer', { name: heading })}
          color="muted-foreground"
          onPress={() => setDeletingAnswerId(answer.id)}
        />
      )}
      <ConfirmDialog
        isOpen={deletingAnswerId === answer.id}
        title={t('deletion.title')}
        message={t('deletion.message', { name: heading })}
        confirmLabel={t('common:delete')}
        onConfirm={deleteAnswer}
        onCancel={() => setDeletingAnswerId(null)}
      />
    </>
  );
}
