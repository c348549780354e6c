import { use, useImperativeHandle, useRef, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';
import { FieldMessage, ScrollToViewContext, spacing } from '../ui';

export interface ValueBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  children: (field: ValueBinding<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Binds a control without a text input. If it is the first invalid field, it scrolls into view. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  children,
}: FormFieldProps<Values, Name>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    focus: () => viewRef.current && scrollToView(viewRef.current),
  }));

  return (
    <View ref={viewRef} collapsable={false} style={{ gap: spacing.sm }}>
      {children({ value, onChange })}
      <FieldMessage message={fieldState.error?.message} />
    </View>
  );
}
