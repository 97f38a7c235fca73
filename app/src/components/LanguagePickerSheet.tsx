import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { AUTO_LANGUAGE, findLanguage } from '@sayline/contracts';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { foldText } from '../database/search/fold-text';
import { useFormatters } from '../i18n/use-formatters';
import { useActions, usePreferences } from '../session/use-session';
import { joinClassNames } from './class-names';
import { EmptyState } from './EmptyState';
import { Row } from './Row';
import { RowGroup, RowSeparator } from './RowGroup';
import { SearchField } from './SearchField';
import { SectionHeader } from './SectionHeader';
import { Sheet, type SheetProps } from './Sheet';
import { useErrorToast } from './use-error-toast';
import { useBottomInset } from './use-keyboard';

interface LanguageListProps {
  languageCodes: readonly string[];
  value?: string | null;
  hasAuto?: boolean;
  onSelect(languageCode: string): void;
}

type LanguagePickerSheetProps = LanguageListProps &
  Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'description'>;

interface LanguageOption {
  code: string;
  name: string;
  nativeName?: string;
  searchText: string;
}

/** Closes itself before it calls `onSelect`, and remembers the choice as a recent language. */
export function LanguagePickerSheet({
  languageCodes,
  value,
  hasAuto,
  onSelect,
  ...sheetProps
}: LanguagePickerSheetProps): ReactElement {
  const { addRecentLanguage } = useActions();
  const showErrorToast = useErrorToast();

  function selectLanguage(languageCode: string): void {
    sheetProps.onClose();
    onSelect(languageCode);
    addRecentLanguage(languageCode).catch(showErrorToast);
  }

  return (
    <Sheet {...sheetProps} layout="full">
      <LanguageList
        languageCodes={languageCodes}
        value={value}
        hasAuto={hasAuto}
        onSelect={selectLanguage}
      />
    </Sheet>
  );
}

function useLanguageOptions(languageCodes: readonly string[]): LanguageOption[] {
  const { formatLanguageName } = useFormatters();
  return useMemo(
    () =>
      languageCodes
        .map(code => {
          const name = formatLanguageName(code);
          const { nativeName, englishName } = findLanguage(code) ?? {};
          const searchText = foldText([name, nativeName, englishName].join(' '));
          return { code, name, nativeName, searchText };
        })
        .sort((first, second) => (first.searchText < second.searchText ? -1 : 1)),
    [languageCodes, formatLanguageName],
  );
}

function LanguageList({
  languageCodes,
  value,
  hasAuto,
  onSelect,
}: LanguageListProps): ReactElement {
  const { t } = useTranslation();
  const { recentLanguages } = usePreferences();
  const paddingBottom = useBottomInset() + 16;
  const options = useLanguageOptions(languageCodes);
  const [query, setQuery] = useState('');

  const foldedQuery = foldText(query).trim();
  const isSearching = foldedQuery !== '';
  const recentOptions = [...new Set([...recentLanguages, value])].flatMap(
    code => options.find(option => option.code === code) ?? [],
  );
  const listedOptions = options.filter(option =>
    isSearching ? option.searchText.includes(foldedQuery) : !recentOptions.includes(option),
  );

  function renderRow({ code, name, nativeName }: LanguageOption): ReactElement {
    return (
      <Row
        key={code}
        label={name}
        description={nativeName === name ? undefined : nativeName}
        isChecked={code === value}
        onPress={() => onSelect(code)}
      />
    );
  }

  const header = (
    <View>
      {hasAuto && (
        <RowGroup>
          <Row
            label={t('languagePicker.auto')}
            description={t('languagePicker.autoDescription')}
            isChecked={value === AUTO_LANGUAGE}
            onPress={() => onSelect(AUTO_LANGUAGE)}
          />
        </RowGroup>
      )}
      {recentOptions.length > 0 && (
        <>
          <SectionHeader title={t('languagePicker.recent')} />
          <RowGroup>{recentOptions.map(renderRow)}</RowGroup>
        </>
      )}
      {listedOptions.length > 0 && <SectionHeader title={t('languagePicker.all')} />}
    </View>
  );

  return (
    <View className="flex-1 gap-3 px-4">
      <SearchField label={t('languagePicker.search')} value={query} onChangeText={setQuery} />
      <BottomSheetFlatList
        tabIndex={0}
        data={listedOptions}
        keyExtractor={(option: LanguageOption) => option.code}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={isSearching ? null : header}
        ListEmptyComponent={
          isSearching ? (
            <EmptyState
              icon={SearchX}
              title={t('languagePicker.emptyTitle')}
              message={t('languagePicker.emptyMessage')}
            />
          ) : null
        }
        renderItem={({ item, index }: { item: LanguageOption; index: number }) => (
          <View
            className={joinClassNames(
              'overflow-hidden bg-card',
              index === 0 && 'rounded-t-card',
              index === listedOptions.length - 1 && 'rounded-b-card',
            )}
          >
            {index > 0 && <RowSeparator />}
            {renderRow(item)}
          </View>
        )}
      />
    </View>
  );
}
