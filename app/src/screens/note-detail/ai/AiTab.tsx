import type { AiAnswer, AnswerKind } from '@sayline/contracts';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';
import { useOnlineAction } from '../../../api/use-online-action';
import { useAnswers } from '../../../database/hooks/use-library';
import type { LocalNote } from '../../../database/types';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useHeaderCollapseHandler } from '../hooks/use-header-collapse';
import { useIsShortScreen } from '../../../components/use-is-short-screen';
import { useUnavailableReason } from '../hooks/use-unavailable-reason';
import { AnswerItem } from './AnswerItem';
import { PresetChips } from './PresetChips';
import { QuestionComposer } from './QuestionComposer';
import { useQuestionDraft } from './use-question-draft';

interface AiTabProps {
  note: LocalNote;
}

export function AiTab({ note }: AiTabProps): ReactElement {
  const { t } = useTranslation('ai');
  const getErrorMessage = useErrorMessage();
  const answers = useAnswers(note.id);
  const unavailableReason = useUnavailableReason(note);
  const request = useOnlineAction('requestAnswer');
  const draft = useQuestionDraft(note.id);
  const onScroll = useHeaderCollapseHandler();
  const isShortScreen = useIsShortScreen();
  const listRef = useRef<FlashListRef<AiAnswer>>(null);

  const params = { noteId: note.id };
  const isDisabled = unavailableReason !== null || request.isPending;
  const newestAnswerId = answers?.[0]?.id;
  // Without answers, the empty state gives the reason.
  const isReasonBannerShown = unavailableReason !== null && newestAnswerId !== undefined;

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: true });
  }, [newestAnswerId]);

  function requestPreset(kind: AnswerKind): void {
    request.mutate({ params, body: { kind } });
  }

  function sendQuestion(): void {
    Keyboard.dismiss();
    const body = { id: draft.answerId, kind: 'question', prompt: draft.text } as const;
    // Leaving the tab would drop an `onSuccess` callback. The banner shows a failure.
    request.mutateAsync({ params, body }).then(draft.clear, () => {});
  }

  function retryAnswer({ id, kind, prompt }: AiAnswer): void {
    request.mutate({ params, body: { id, kind, prompt: prompt || undefined } });
  }

  function renderAnswers(): ReactElement {
    if (answers === undefined) {
      return <Skeleton className="mx-4 h-28" />;
    }
    if (answers.length === 0) {
      const state = unavailableReason ? (`unavailable.${unavailableReason}` as const) : 'empty';
      return (
        <ScrollView tabIndex={0} contentContainerClassName="grow" keyboardDismissMode="on-drag">
          <EmptyState
            icon={isShortScreen ? undefined : Sparkles}
            title={t(`${state}.title`)}
            message={t(`${state}.message`)}
          />
        </ScrollView>
      );
    }
    return (
      <FlashList
        ref={listRef}
        data={answers}
        keyExtractor={answer => answer.id}
        getItemType={answer => answer.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={isShortScreen ? undefined : onScroll}
        renderItem={({ item }) => (
          <AnswerItem
            answer={item}
            transcriptRevision={note.transcriptRevision}
            isOwner={note.isOwn}
            isRetryDisabled={isDisabled}
            onRetry={retryAnswer}
          />
        )}
      />
    );
  }

  return (
    <View className="flex-1">
      {note.isOwn && (
        <PresetChips answers={answers ?? []} isDisabled={isDisabled} onSelect={requestPreset} />
      )}
      <View className="flex-1 pt-1.5">{renderAnswers()}</View>
      {request.isError && (
        <Banner
          tone="danger"
          message={getErrorMessage(request.error)}
          onDismiss={request.reset}
          className="mx-4 mt-2"
        />
      )}
      {isReasonBannerShown && (
        <Banner
          tone="info"
          message={t(`unavailable.${unavailableReason}.message`)}
          className="mx-4 my-2"
        />
      )}
      {note.isOwn && !isReasonBannerShown && (
        <QuestionComposer
          text={draft.text}
          onChangeText={draft.setText}
          isDisabled={unavailableReason !== null}
          isSending={request.isPending}
          onSend={sendQuestion}
        />
      )}
    </View>
  );
}
