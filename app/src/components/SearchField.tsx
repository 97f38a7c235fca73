import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinClassNames } from './class-names';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Spinner } from './Spinner';

interface SearchFieldProps extends Omit<InputProps, 'aria-label'> {
  /** Shown as the placeholder too. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  isLoading?: boolean;
}

export function SearchField({
  label,
  isLoading = false,
  className,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={joinClassNames(
        'flex-row items-center rounded-input bg-input-background pl-3',
        className,
      )}
    >
      {isLoading ? <Spinner /> : <Icon icon={Search} color="muted-foreground" />}
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        className="flex-1 px-2 py-2"
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          label={t('clearSearch')}
          color="muted-foreground"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
