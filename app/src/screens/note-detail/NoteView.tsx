import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsShortScreen } from '../../components/use-is-short-screen';
import { useIsKeyboardVisible } from '../../components/use-keyboard';
import { useSegments } from '../../database/hooks/use-segments';
import type { LocalNote } from '../../database/types';
import { AiTab } from './ai/AiTab';
import { Collapsible } from './components/Collapsible';
import { FindBar } from './components/FindBar';
import { NoteHeader } from './components/NoteHeader';
import { NoteToolbar } from './components/NoteToolbar';
import { useNoteTrack } from './hooks/use-note-track';
import { useNoteViewState, useNoteViewStore } from './NoteViewProvider';
import { PlayerBar } from './player/PlayerBar';
import { NoteSheets, type NoteSheetName } from './sheets/NoteSheets';
import { TranscriptTab } from './transcript/TranscriptTab';
import { TranslationsTab } from './translations/TranslationsTab';

const TAB_NAMES = ['text', 'timestamps', 'ai', 'translations'] as const;
type TabName = (typeof TAB_NAMES)[number];

interface NoteViewProps {
  note: LocalNote;
  initialPositionMs?: number;
  initialTranslationLanguage?: string;
}

function getInitialTab({ initialPositionMs, initialTranslationLanguage }: NoteViewProps): TabName {
  if (initialTranslationLanguage) {
    return 'translations';
  }
  return initialPositionMs === undefined ? 'text' : 'timestamps';
}

/** The controls of these two tabs leave a short screen no space for the header. */
function lacksHeaderSpace(tab: TabName, isShortScreen: boolean): boolean {
  return isShortScreen && (tab === 'ai' || tab === 'translations');
}

export function NoteView(props: NoteViewProps): ReactElement {
  const { note, initialPositionMs, initialTranslationLanguage } = props;
  const { t } = useTranslation('note');
  const [tab, setTab] = useState(getInitialTab(props));
  const [openSheet, setOpenSheet] = useState<NoteSheetName | null>(null);
  const { segments } = useSegments(note.id);
  const viewStore = useNoteViewStore();
  const isFinding = useNoteViewState(state => state.findRequest !== null);
  const isHeaderCollapsed = useNoteViewState(state => state.isHeaderCollapsed);
  const isShortScreen = useIsShortScreen();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isTypingOnScreen = isKeyboardVisible && (isFinding || tab === 'ai');
  const isHeaderHidden = isHeaderCollapsed || isFinding || isTypingOnScreen;
  const isCollapsedByDefault = lacksHeaderSpace(tab, isShortScreen);
  useNoteTrack(note, initialPositionMs);

  useEffect(() => {
    viewStore.setState({ isHeaderCollapsed: isCollapsedByDefault });
  }, [viewStore, isCollapsedByDefault]);

  function selectTab(nextTab: TabName): void {
    setTab(nextTab);
    viewStore.setState(({ findRequest }) => ({
      isHeaderCollapsed: lacksHeaderSpace(nextTab, isShortScreen),
      findRequest: nextTab === 'ai' ? null : findRequest,
    }));
  }

  function openFind(): void {
    setTab(tab === 'ai' ? 'timestamps' : tab);
    viewStore.setState({ findRequest: { query: '', anchorMs: 0, stepCount: 0 } });
  }

  return (
    <>
      {isFinding ? (
        <FindBar title={note.title} />
      ) : (
        <NoteToolbar
          title={isHeaderHidden ? note.title : null}
          canFind={segments.length > 0}
          onFind={openFind}
          onOpenSheet={setOpenSheet}
        />
      )}
      <Collapsible isCollapsed={isHeaderHidden}>
        <NoteHeader note={note} onOpenSheet={setOpenSheet} />
      </Collapsible>
      <View className="px-4 pb-1">
        <SegmentedControl
          kind="tabs"
          label={t('tabs.label')}
          options={TAB_NAMES.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={selectTab}
        />
      </View>
      <View className="flex-1">
        {(tab === 'text' || tab === 'timestamps') && (
          <TranscriptTab
            note={note}
            segments={segments}
            hasTimestamps={tab === 'timestamps'}
            onRetranscribe={() => setOpenSheet('retranscribe')}
          />
        )}
        {tab === 'ai' && <AiTab note={note} />}
        {tab === 'translations' && (
          <TranslationsTab note={note} initialLanguage={initialTranslationLanguage} />
        )}
      </View>
      <PlayerBar note={note} isCompact={tab === 'ai' || isTypingOnScreen} />
      <NoteSheets note={note} segments={segments} openSheet={openSheet} onChange={setOpenSheet} />
    </>
  );
}
