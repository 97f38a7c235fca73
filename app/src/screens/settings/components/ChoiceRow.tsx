import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';

interface ChoiceRowProps<Value extends string> {
  label: string;
  icon: LucideIcon;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows the current option, and opens a sheet with all of them. */
export function ChoiceRow<Value extends string>({
  label,
  icon,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Row
        label={label}
        icon={icon}
        value={options.find(option => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <View role="radiogroup" aria-label={label}>
          <RowGroup>
            {options.map(option => (
              <Row
                key={option.value}
                label={option.label}
                description={option.description}
                isChecked={option.value === value}
                onPress={() => selectOption(option.value)}
              />
            ))}
          </RowGroup>
        </View>
      </Sheet>
    </>
  );
}
