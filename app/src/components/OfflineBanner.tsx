import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNetworkState } from '../session/use-session';
import { Banner } from './Banner';

interface OfflineBannerProps {
  message?: string;
  className?: string;
}

/** Renders nothing while the phone is online. */
export function OfflineBanner({ message, className }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { isOnline } = useNetworkState();

  if (isOnline) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={t('offline.title')}
      message={message ?? t('offline.message')}
      className={className}
    />
  );
}
