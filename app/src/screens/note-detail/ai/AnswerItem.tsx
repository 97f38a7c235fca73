import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getScriptStyle } from '../../../components/text-direction';
import { useCompletionAnnouncement } from '../hooks/use-completion-announcement';
import { AnswerBody, type AnswerBodyProps } from './AnswerBody';
import { AnswerButtons } from './AnswerButtons';

interface AnswerItemProps extends AnswerBodyProps {
  /** That of the note's current transcript. */
  transcriptRevision: number;
}

/** A question and its answer as chat bubbles, or a preset's answer as a card. */
export function AnswerItem({ transcriptRevision, ...bodyProps }: AnswerItemProps): ReactElement {
  const { answer, isOwner } = bodyProps;
  const { t } = useTranslation('ai');
  useCompletionAnnouncement(answer, t('ready'));

  const heading = answer.kind === 'question' ? answer.prompt : t(`kinds.${answer.kind}`);
  const buttons = <AnswerButtons answer={answer} heading={heading} isOwner={isOwner} />;
  const body = (
    <>
      <AnswerBody {...bodyProps} />
      {answer.status === 'done' && answer.transcriptRevision < transcriptRevision && (
        <Text variant="caption" color="muted-foreground" className="pb-2">
          {t('earlierTranscript')}
        </Text>
      )}
    </>
  );

  if (answer.kind === 'question') {
    return (
      <View className="px-4 pb-3">
        <View className="max-w-[85%] self-end rounded-[18px] rounded-br-[4px] bg-primary px-3.5 py-2.5">
          <Text color="on-primary" style={getScriptStyle(answer.prompt)}>
            {answer.prompt}
          </Text>
        </View>
        <View className="-mr-3 mt-2.5 flex-row items-start">
          <View className="shrink rounded-[18px] rounded-bl-[4px] bg-card px-4">{body}</View>
          <View className={answer.points.length > 1 ? 'flex-col' : 'flex-row'}>{buttons}</View>
        </View>
      </View>
    );
  }
  return (
    <View className="mx-4 mb-3 rounded-card bg-card px-4 pb-1.5">
      <View className="-mb-1.5 -mr-3 min-h-11 flex-row items-center gap-2">
        <Icon icon={Sparkles} color="ai-accent" size={18} />
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          color="ai-accent"
          className="flex-1"
        >
          {heading}
        </Text>
        <View className="flex-row">{buttons}</View>
      </View>
      {body}
    </View>
  );
}
