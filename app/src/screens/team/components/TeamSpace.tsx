import { useScrollToTop } from '@react-navigation/native';
import type { Team } from '@sayline/contracts';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { useRefreshControl } from '../../../components/use-refresh-control';
import { useNotes } from '../../../database/hooks/use-notes';
import type { LocalNote } from '../../../database/types';
import { useAccount, useSyncStatus } from '../../../session/use-session';
import { NoteListSkeleton } from '../../../components/NoteListSkeleton';
import { InvitationSheet } from './InvitationSheet';
import { InviteButton } from './InviteButton';
import { MemberList } from './MemberList';
import { NoTeamNotes } from './NoTeamNotes';
import { TeamNoteRow } from './TeamNoteRow';
import { TeamNotices } from './TeamNotices';

/** A new member or note must push the rows down, not scroll the header away. */
const CONTENT_POSITION = { disabled: true };

export function TeamSpace({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation('team');
  const { user } = useAccount();
  const { hasSynced } = useSyncStatus();
  const { notes, loadMore } = useNotes({ scope: 'team' });
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlashListRef<LocalNote>>(null);
  const [openInvitationEmail, setOpenInvitationEmail] = useState<string | null>(null);
  useScrollToTop(listRef);

  const canInvite = team.isActive && team.ownerId === user.id;
  const isLoading = !notes || (notes.length === 0 && !hasSynced);

  return (
    <>
      <ScreenHeader
        title={t('title')}
        action={canInvite && <InviteButton team={team} onInvited={setOpenInvitationEmail} />}
      />
      <FlashList
        ref={listRef}
        data={notes}
        renderItem={({ item }) => <TeamNoteRow note={item} />}
        keyExtractor={note => note.id}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={CONTENT_POSITION}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <TeamNotices />
            <MemberList team={team} onInvitationPress={setOpenInvitationEmail} />
            {!isLoading && <SectionHeader title={t('notes.title')} />}
          </>
        }
        ListEmptyComponent={
          isLoading ? <NoteListSkeleton /> : <NoTeamNotes isTeamActive={team.isActive} />
        }
      />
      <InvitationSheet
        invitation={team.invitations.find(({ email }) => email === openInvitationEmail)}
        onClose={() => setOpenInvitationEmail(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 16, paddingBottom: 16 } });
