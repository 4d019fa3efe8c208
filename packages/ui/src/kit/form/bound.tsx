import { useSelector } from '@tanstack/react-form';
import { use, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { RevealContext, type ViewRef } from '../reveal';
import { useFieldContext } from './context';

interface Binding<Value> {
  value: Value;
  /** Present once the user should see it. */
  error: string | undefined;
  /** Sets the value and shows any error at once. */
  onChange(value: Value): void;
}

/** Binds a control to the field around it, and scrolls to it when it stops a save. */
export function Bound<Value>({ children }: { children(binding: Binding<Value>): ReactNode }) {
  const field = useFieldContext<Value>();
  const { value, meta } = useSelector(field.store, (state) => state);
  const attempts = useSelector(field.form.store, (state) => state.submissionAttempts);
  const submitting = useSelector(field.form.store, (state) => state.isSubmitting);
  const reveal = use(RevealContext);
  const view = useRef<ViewRef>(null);
  const attemptsSeen = useRef(attempts);

  useEffect(() => {
    if (submitting || attempts === attemptsSeen.current) return;
    attemptsSeen.current = attempts;
    if (!field.state.meta.isValid && view.current) reveal(view.current);
  }, [attempts, submitting, field, reveal]);

  // These keep their identity, whereas `field` is a new object after each validation.
  const { handleChange, handleBlur } = field;
  const onChange = useCallback(
    (next: Value) => {
      handleChange(() => next);
      handleBlur();
    },
    [handleChange, handleBlur],
  );

  const [message]: unknown[] = meta.errors;
  const shown = typeof message === 'string' && (meta.isBlurred || attempts > 0);
  return (
    <View ref={view} collapsable={false}>
      {children({ value, error: shown ? message : undefined, onChange })}
    </View>
  );
}
