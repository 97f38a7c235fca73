import SunMoon from 'lucide-react-native/icons/sun-moon';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { useErrorToast } from '../../../components/use-error-toast';
import { useActions, usePreferences } from '../../../session/use-session';
import { ChoiceRow } from '../components/ChoiceRow';
import { StorageRow } from '../components/StorageRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PhoneSection(): ReactElement {
  const { t } = useTranslation('settings');
  const preferences = usePreferences();
  const { updatePreferences } = useActions();
  const showErrorToast = useErrorToast();

  return (
    <>
      <SectionHeader title={t('sections.phone')} />
      <RowGroup>
        <ChoiceRow
          label={t('appearance.label')}
          icon={SunMoon}
          options={APPEARANCES.map(value => ({ value, label: t(`appearance.${value}`) }))}
          value={preferences.appearance}
          onChange={appearance => updatePreferences({ appearance }).catch(showErrorToast)}
        />
        <SwitchRow
          label={t('wifiOnly')}
          icon={Wifi}
          value={preferences.isWifiOnlyUpload}
          onChange={isWifiOnlyUpload =>
            updatePreferences({ isWifiOnlyUpload }).catch(showErrorToast)
          }
        />
        <StorageRow />
      </RowGroup>
    </>
  );
}
