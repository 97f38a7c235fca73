import type { AiAnswer, AnswerPoint } from '@sayline/contracts';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useErrorToast } from '../../../components/use-error-toast';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useActions } from '../../../session/use-session';
import { usePlayFrom } from '../hooks/use-play-from';
import { ActionItemCheckbox } from './ActionItemCheckbox';
import { PointRow } from './PointRow';

export interface AnswerBodyProps {
  answer: AiAnswer;
  isOwner: boolean;
  isRetryDisabled: boolean;
  onRetry(answer: AiAnswer): void;
}

/** The points of an answer, or its pending, failed or empty state. */
export function AnswerBody({
  answer,
  isOwner,
  isRetryDisabled,
  onRetry,
}: AnswerBodyProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const getErrorMessage = useErrorMessage();
  const actions = useActions();
  const showErrorToast = useErrorToast();
  const playFrom = usePlayFrom(answer.noteId);

  function renderMarker(point: AnswerPoint, pointIndex: number): ReactElement | null {
    if (answer.kind === 'action_items') {
      return (
        <ActionItemCheckbox
          point={point}
          isDisabled={!isOwner}
          onChange={isChecked =>
            actions.setAnswerPointChecked(answer.id, pointIndex, isChecked).catch(showErrorToast)
          }
        />
      );
    }
    return answer.kind === 'key_points' ? (
      <View className="mt-[19px] h-1.5 w-1.5 rounded-full bg-ai-accent" />
    ) : null;
  }

  if (answer.status === 'pending') {
    return (
      <View className="min-h-11 flex-row items-center gap-2.5 py-2">
        <Spinner color="ai-accent" />
        <Text role="status" color="muted-foreground" className="shrink">
          {t(`pending.${answer.kind}`)}
        </Text>
      </View>
    );
  }
  if (answer.status === 'failed') {
    return (
      <View className="gap-3 py-2.5">
        <ErrorText message={getErrorMessage(answer.errorCode)} />
        {isOwner && (
          <Button
            label={t('common:retry')}
            icon={RotateCw}
            variant="secondary"
            size="small"
            isDisabled={isRetryDisabled}
            onPress={() => onRetry(answer)}
            className="self-start"
          />
        )}
      </View>
    );
  }
  if (answer.points.length === 0) {
    return (
      <Text color="muted-foreground" className="py-3">
        {t(`noPoints.${answer.kind}`)}
      </Text>
    );
  }
  return (
    <View>
      {answer.points.map((point, pointIndex) => (
        <PointRow
          key={pointIndex}
          point={point}
          marker={renderMarker(point, pointIndex)}
          onPlayFrom={playFrom}
        />
      ))}
    </View>
  );
}
