import type { ReactElement } from 'react';
import { useTheme } from '../../lib/theme';
import { Column, Icon, ListRow, Sheet } from '../ui';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value | undefined;
  onPick: (option: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string>({
  title,
  options,
  labelOf,
  value,
  onPick,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="none" role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === value}
            label={labelOf(option)}
            trailing={option === value ? <Icon name="checkmark" color={colors.brand} /> : null}
            onPress={() => {
              onPick(option);
              onClose();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
