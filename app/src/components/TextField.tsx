import { countCodePoints, normalizeText } from '@sayline/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../i18n/use-formatters';
import { joinClassNames } from './class-names';
import { ErrorText } from './ErrorText';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputProps, 'aria-label'> {
  label: string;
  value: string;
  error?: string | null;
  /** Shows a character count. Longer text is marked, not cut off, so that a paste loses nothing. */
  maxCount?: number;
}

export function TextField({ label, error, maxCount, ...inputProps }: TextFieldProps): ReactElement {
  const { formatNumber } = useFormatters();
  const count = countCodePoints(normalizeText(inputProps.value));

  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between gap-3 px-1">
        <Text variant="caption" weight="semibold" color="muted-foreground" className="shrink">
          {label}
        </Text>
        {maxCount !== undefined && (
          <Text
            variant="caption"
            color={count > maxCount ? 'danger' : 'muted-foreground'}
            isTabular
          >
            {formatNumber(count)} / {formatNumber(maxCount)}
          </Text>
        )}
      </View>
      <Input
        aria-label={label}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        className={joinClassNames(
          'rounded-input border bg-card px-3.5 py-3',
          error ? 'border-danger' : 'border-border',
          inputProps.className,
        )}
      />
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}
