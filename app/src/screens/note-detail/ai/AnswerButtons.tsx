import type { AiAnswer } from '@sayline/contracts';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../services/ServicesProvider';
import { useActions } from '../../../session/use-session';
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
  const { clipboard } = useServices();
  const actions = useActions();
  const showToast = useToast();
  const [deletingAnswerId, setDeletingAnswerId] = useState<string | null>(null);

  function copyAnswer(): void {
    clipboard.copyText(formatAnswer(answer, heading));
    showToast({ message: t('copied', { ns: 'common' }) });
  }

  async function deleteAnswer(): Promise<void> {
    setDeletingAnswerId(null);
    await actions.deleteAnswer(answer.id);
  }

  return (
    <View className="flex-row">
      {answer.points.length > 0 && (
        <IconButton
          icon={Copy}
          label={t('copyAnswer', { name: heading })}
          color="muted-foreground"
          onPress={copyAnswer}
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
        confirmLabel={t('delete', { ns: 'common' })}
        onConfirm={deleteAnswer}
        onCancel={() => setDeletingAnswerId(null)}
      />
    </View>
  );
}
