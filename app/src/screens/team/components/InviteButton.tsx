import { emailSchema, MAX_EMAIL_LENGTH, type Team } from '@sayline/contracts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnlineAction } from '../../../api/use-online-action';
import { Button } from '../../../components/Button';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useToast } from '../../../components/ToastProvider';
import { useNetworkState } from '../../../session/use-session';
import { countTakenSeats } from '../team-roles';

const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  placeholder: 'name@example.com',
  // Hides the character count, which no real address comes near.
  maxCount: undefined,
} as const;

interface InviteButtonProps {
  team: Team;
  onInvited(email: string): void;
}

/** Mail apps copy an address as "Name <name@example.com>" or as a mailto link. */
function extractAddress(text: string): string {
  return /^[^<]*<([^<>]+)>$/.exec(text)?.[1] ?? text.replace(/^mailto:/i, '');
}

export function InviteButton({ team, onInvited }: InviteButtonProps): ReactElement {
  const { t } = useTranslation('team');
  const { isOnline } = useNetworkState();
  const showToast = useToast();
  const { mutateAsync: inviteMember } = useOnlineAction('inviteMember');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    if (countTakenSeats(team) < team.seatLimit) {
      setIsSheetOpen(true);
    } else {
      showToast({ message: t('invite.seatsFull') });
    }
  }

  function validateEmail(text: string): string | null {
    const email = emailSchema.safeParse(extractAddress(text)).data;
    if (!email) {
      return t('invite.invalidEmail');
    }
    if (team.members.some(member => member.email === email)) {
      return t('invite.alreadyMember');
    }
    const isInvited = team.invitations.some(invitation => invitation.email === email);
    return isInvited ? t('invite.alreadyInvited') : null;
  }

  async function sendInvitation(text: string): Promise<void> {
    const email = emailSchema.parse(extractAddress(text));
    await inviteMember({ body: { email } });
    onInvited(email);
  }

  return (
    <>
      <Button
        label={t('invite.action')}
        icon={UserPlus}
        variant="surface"
        size="small"
        isPill
        isDisabled={!isOnline}
        onPress={openSheet}
      />
      <TextPromptSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('invite.title')}
        description={t('invite.description')}
        label={t('invite.label')}
        submitLabel={t('invite.submit')}
        maxCount={MAX_EMAIL_LENGTH}
        validate={validateEmail}
        onSubmit={sendInvitation}
        inputProps={EMAIL_INPUT_PROPS}
      />
    </>
  );
}
