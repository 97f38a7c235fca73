import type { Team } from '@sayline/contracts';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatusBadge } from '../../../components/StatusBadge';
import { countTakenSeats } from '../team-roles';
import { MemberRow } from './MemberRow';
import { SeatRow } from './SeatRow';

interface MemberListProps {
  team: Team;
  onInvitationPress(email: string): void;
}

export function MemberList({ team, onInvitationPress }: MemberListProps): ReactElement {
  const { t } = useTranslation('team');
  return (
    <>
      <SectionHeader
        title={t('members.title', { used: countTakenSeats(team), limit: team.seatLimit })}
      />
      <RowGroup>
        {team.members.map(member => (
          <MemberRow key={member.id} team={team} member={member} />
        ))}
        {team.invitations.map(({ id, email }) => (
          <SeatRow
            key={id}
            label={t('members.invited')}
            email={email}
            avatar={{ icon: Mail }}
            badge={<StatusBadge label={t('members.pending')} tone="warning" />}
            onOptionsPress={() => onInvitationPress(email)}
          />
        ))}
      </RowGroup>
    </>
  );
}
