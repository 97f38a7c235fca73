import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { joinClassNames } from './class-names';
import { Text } from './Text';

/** Below this width, four tabs fit only with smaller labels. */
const MIN_REGULAR_WIDTH = 360;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** `tabs` switches between views; `radio` sets a value. */
  kind?: 'radio' | 'tabs';
}

/** Wraps when long labels or large text exceed its width, so that every option stays in view. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  kind = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const isTabs = kind === 'tabs';
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="max-w-full flex-row flex-wrap rounded-input bg-input-background px-[3px]"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={isTabs ? 'tab' : 'radio'}
            aria-label={option.label}
            aria-selected={isTabs ? isSelected : undefined}
            aria-checked={isTabs ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 max-w-full grow py-[3px] active:opacity-60"
          >
            <View
              className={joinClassNames(
                'grow items-center justify-center rounded-[9px] py-1',
                isTabs ? 'px-1.5' : 'px-5',
                isSelected ? 'bg-raised' : 'bg-transparent',
              )}
            >
              <Text
                variant={isTabs && isNarrow ? 'caption' : 'body'}
                weight="medium"
                color={isSelected ? 'foreground' : 'muted-foreground'}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
