import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Row } from '../../../components/Row';
import { useErrorMessage } from '../../../i18n/use-error-message';

interface ConfirmedActionRowProps {
  label: string;
  icon: LucideIcon;
  title: string;
  message: string;
  isDestructive: boolean;
  onConfirm(): Promise<void>;
}

/** A row that asks before it runs its action, and shows a failure in the dialog. */
export function ConfirmedActionRow({
  label,
  icon,
  title,
  message,
  isDestructive,
  onConfirm,
}: ConfirmedActionRowProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const [isOpen, setIsOpen] = useState(false);
  const action = useMutation({ mutationFn: () => onConfirm(), onSuccess: () => setIsOpen(false) });

  function openDialog(): void {
    action.reset();
    setIsOpen(true);
  }

  return (
    <>
      <Row label={label} icon={icon} isDestructive={isDestructive} onPress={openDialog} />
      <ConfirmDialog
        isOpen={isOpen}
        title={title}
        message={message}
        confirmLabel={label}
        isDestructive={isDestructive}
        isPending={action.isPending}
        error={action.error && getErrorMessage(action.error)}
        onConfirm={action.mutate}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
