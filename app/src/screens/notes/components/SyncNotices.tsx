import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { useErrorToast } from '../../../components/use-error-toast';
import { useRefusedChanges } from '../../../database/hooks/use-library';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useActions, useRefresh, useSyncStatus } from '../../../session/use-session';

/** Refused changes show one at a time, so that many of them cannot bury the list. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  const getErrorMessage = useErrorMessage();
  const showErrorToast = useErrorToast();
  const { isUnreachable } = useSyncStatus();
  const refresh = useRefresh();
  const { dismissRefusedChange } = useActions();
  const refusedChange = useRefusedChanges()?.[0];

  return (
    <>
      <OfflineBanner className="mt-2" />
      {isUnreachable && (
        <Banner
          tone="warning"
          icon={CloudAlert}
          title={t('unreachable.title')}
          message={t('unreachable.message')}
          action={{ label: t('common:retry'), onPress: refresh }}
          className="mt-2"
        />
      )}
      {refusedChange && (
        <Banner
          tone="danger"
          title={
            refusedChange.noteTitle === null
              ? t('refused.title')
              : t('refused.titleForNote', { title: refusedChange.noteTitle })
          }
          message={getErrorMessage(refusedChange.errorCode)}
          onDismiss={() => dismissRefusedChange(refusedChange.id).catch(showErrorToast)}
          className="mt-2"
        />
      )}
    </>
  );
}
