import { type ReactNode, useState } from 'react';

import { type ChoiceProps, ListRow, RadioGroup, Sheet } from '@/shared/ui';

interface ChoiceRowProps<Value extends string> extends ChoiceProps<Value> {
  title: string;
  leading: ReactNode;
}

/** A settings row that shows its current option and opens the others in a sheet. */
export function ChoiceRow<Value extends string>({
  title,
  leading,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function handleChange(newValue: Value) {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <ListRow
        leading={leading}
        title={title}
        value={selectedLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RadioGroup options={options} value={value} onChange={handleChange} />
        </Sheet>
      )}
    </>
  );
}
