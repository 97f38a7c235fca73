import type { AiAnswer, AnswerKind } from '@sayline/contracts';
import type { LucideIcon } from 'lucide-react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Star from 'lucide-react-native/icons/star';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';

const PRESETS: { kind: Exclude<AnswerKind, 'question'>; icon: LucideIcon }[] = [
  { kind: 'summary', icon: TextAlignStart },
  { kind: 'action_items', icon: ListChecks },
  { kind: 'key_points', icon: Star },
];

interface PresetChipsProps {
  answers: readonly AiAnswer[];
  isDisabled: boolean;
  onSelect(kind: AnswerKind): void;
}

/** A preset is also disabled while its answer is pending. */
export function PresetChips({ answers, isDisabled, onSelect }: PresetChipsProps): ReactElement {
  const { t } = useTranslation('ai');
  return (
    <ChipRow>
      {PRESETS.map(({ kind, icon }) => (
        <Chip
          key={kind}
          label={t(`kinds.${kind}`)}
          icon={icon}
          iconColor="ai-accent"
          isDisabled={
            isDisabled ||
            answers.some(answer => answer.kind === kind && answer.status === 'pending')
          }
          onPress={() => onSelect(kind)}
        />
      ))}
    </ChipRow>
  );
}
