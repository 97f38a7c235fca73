import { getTranscriptLanguage } from '@sayline/contracts';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Wifi from 'lucide-react-native/icons/wifi';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useRecorderState } from '../../../audio/use-recorder';
import { Banner } from '../../../components/Banner';
import { Text } from '../../../components/Text';
import { useLiveTranscript } from '../hooks/use-live-transcript';
import { LanguageButton } from './LanguageButton';

const NOTICE_ICONS = {
  offline: CloudOff,
  wifi: Wifi,
  out_of_minutes: Hourglass,
  unavailable: CloudOff,
};

/** `noteId` is null while nothing is recording. */
export function TranscriptCard({ noteId }: { noteId: string | null }): ReactElement {
  const { t } = useTranslation('recorder');
  const { paragraphs, languageDetected, notice } = useLiveTranscript(noteId);
  const languageRequested = useRecorderState(state => state.language);
  const language = getTranscriptLanguage({ languageRequested, languageDetected });
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd();

  return (
    <View className="grow rounded-card bg-card px-4 pb-3">
      <View className="flex-row items-center justify-between gap-x-3">
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          color="muted-foreground"
          className="shrink py-2"
        >
          {t('transcript.title')}
        </Text>
        <LanguageButton languageDetected={languageDetected} />
      </View>
      {notice && (
        <Banner
          tone="warning"
          icon={NOTICE_ICONS[notice]}
          message={t(`transcript.notice.${notice}`)}
          className="-mx-1 mb-2"
        />
      )}
      {paragraphs.length === 0 && !notice && (
        <Text color="muted-foreground">
          {noteId ? t('transcript.listening') : t('transcript.idle')}
        </Text>
      )}
      {paragraphs.length > 0 && (
        <View className="min-h-[52px] grow">
          {/* Positioned absolutely, so that long text scrolls instead of growing the card. */}
          <ScrollView
            ref={scrollViewRef}
            nestedScrollEnabled
            tabIndex={0}
            onContentSizeChange={scrollToEnd}
            onLayout={scrollToEnd}
            className="absolute inset-0"
            contentContainerClassName="gap-2"
          >
            {paragraphs.map((text, index) => (
              <Text
                key={index}
                variant="transcript"
                language={language}
                color={index === paragraphs.length - 1 ? 'foreground' : 'muted-foreground'}
              >
                {text}
              </Text>
            ))}
          </ScrollView>
        </View>
      )}
    </View>
  );
}
