import { useNavigation } from '@react-navigation/native';
import { MONTHLY_LIMIT_MINUTES } from '@sayline/contracts';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { LocalNote } from '../../../database/types';
import { useFormatters } from '../../../i18n/use-formatters';
import { useAccount } from '../../../session/use-session';
import { StatusCard } from './StatusCard';

const NO_BREAK_SPACE = '\u00A0';

/** For a note that is longer than the remaining minutes. */
export function PlanPromptCard({ note }: { note: LocalNote }): ReactElement {
  const { t } = useTranslation(['note', 'common']);
  const navigation = useNavigation();
  const { user } = useAccount();
  const { formatDate } = useFormatters();
  const minutes = MONTHLY_LIMIT_MINUTES[user.plan];
  const date = formatDate(user.usageResetsAt).replace(/ /g, NO_BREAK_SPACE);
  // The part that was transcribed while recording is paid for, so next month may cover the rest.
  const needsUpgrade = note.segmentCount === 0 && note.durationSec > minutes * 60;

  return (
    <StatusCard
      icon={Gauge}
      iconColor="warning"
      title={t('status.held.title')}
      message={
        needsUpgrade
          ? t('status.held.needsUpgrade', { minutes })
          : t('status.held.message', { date })
      }
    >
      <Button
        label={t('common:seePlans')}
        size="small"
        onPress={() => navigation.navigate('Plans')}
      />
    </StatusCard>
  );
}
