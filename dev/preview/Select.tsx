import type { ReactElement } from 'react';

interface SelectProps<Value> {
  label: string;
  options: readonly (readonly [value: NoInfer<Value>, label: string])[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Select<Value>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={options.findIndex(([optionValue]) => optionValue === value)}
        onChange={event => onChange(options[event.target.selectedIndex]![0])}
      >
        {options.map(([, optionLabel], index) => (
          <option key={optionLabel} value={index}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
