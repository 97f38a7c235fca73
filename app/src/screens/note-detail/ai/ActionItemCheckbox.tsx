import type { AnswerPoint } from '@sayline/contracts';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useServices } from '../../../services/ServicesProvider';

interface ActionItemCheckboxProps {
  point: AnswerPoint;
  isDisabled: boolean;
  onChange(isChecked: boolean): void;
}

export function ActionItemCheckbox({
  point,
  isDisabled,
  onChange,
}: ActionItemCheckboxProps): ReactElement {
  const { haptics } = useServices();

  function toggleChecked(): void {
    haptics.trigger('selection');
    onChange(!point.isChecked);
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={point.text}
      aria-checked={point.isChecked}
      disabled={isDisabled}
      onPress={toggleChecked}
      className="-mx-3 h-11 w-11 items-center justify-center active:opacity-60"
    >
      <Icon
        icon={point.isChecked ? CircleCheck : Circle}
        color={point.isChecked ? 'success' : 'muted-foreground'}
        size={22}
      />
    </Pressable>
  );
}
