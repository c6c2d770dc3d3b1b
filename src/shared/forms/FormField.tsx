import { type ReactNode, useContext, useImperativeHandle, useRef } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
  useController,
} from 'react-hook-form';
import { View } from 'react-native';

import { SectionTitle } from '../ui';
import { FieldMessage } from './FieldMessage';
import { ScrollToFieldContext } from './FormContent';

export interface ControlledFieldProps<Values extends FieldValues, Name = Path<Values>> {
  control: Control<Values, unknown, FieldValues>;
  name: Name;
}

interface FormFieldProps<
  Values extends FieldValues,
  Name extends Path<Values>,
> extends ControlledFieldProps<Values, Name> {
  title?: string;
  children: (field: {
    value: PathValue<Values, Name>;
    onChange: (value: PathValue<Values, Name>) => void;
  }) => ReactNode;
}

/** Connects a control that is not a text input to a form: its title, its error, and scrolling to it. */
export function FormField<Values extends FieldValues, Name extends Path<Values>>({
  control,
  name,
  title,
  children,
}: FormFieldProps<Values, Name>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const scrollToField = useContext(ScrollToFieldContext);
  const viewRef = useRef<View>(null);

  // react-hook-form calls `focus` on the first invalid field.
  useImperativeHandle(ref, () => ({
    focus: () => viewRef.current && scrollToField?.(viewRef.current),
  }));

  return (
    <View ref={viewRef} collapsable={false}>
      {!!title && <SectionTitle title={title} />}
      {children({ value, onChange })}
      <FieldMessage error={fieldState.error} />
    </View>
  );
}
