import { View } from 'react-native';

import type { ChoiceProps } from './types';
import { RowGroup } from '../content/Card';
import { Icon } from '../content/Icon';
import { ListRow } from '../content/ListRow';

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={24} />
  );
}

export function RadioGroup<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup">
      <RowGroup>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            trailing={<SelectionMark isSelected={option.value === value} />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
