import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { ErrorNotice } from '@salon/ui/components/error-notice';
import { useMutation } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { closeScreen } from './close-screen';
import { KeyboardLayout } from './keyboard-layout';
import { useDiscardGuard } from './use-discard-guard';

/** An action resolves to this to keep the form open, for example after a declined confirmation. */
export const KEEP_FORM_OPEN = Symbol('KEEP_FORM_OPEN');

type FormAction = () => Promise<unknown>;

export interface DestructiveAction {
  label: string;
  run: FormAction;
}

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  /** Whether another step of the same route has input that closing the screen would lose. */
  hasOtherChanges?: boolean;
  onSubmit: (values: Output) => Promise<unknown>;
  destructiveAction?: DestructiveAction;
  /** Navigates away after an action has succeeded. By default the screen closes. */
  onFinished?: () => void;
  children: ReactNode;
}

/** A form with its primary button. A failed action shows its error and keeps what was typed. */
export function FormScreen<Values extends FieldValues, Output>(props: FormScreenProps<Values, Output>): ReactNode {
  const {
    title,
    form,
    submitLabel,
    isSubmitDisabled,
    hasOtherChanges = false,
    onSubmit,
    destructiveAction,
    onFinished = closeScreen,
    children,
  } = props;
  const { t } = useLingui();
  const { isDirty } = useFormState({ control: form.control });
  const action = useMutation({ mutationFn: (runAction: FormAction) => runAction() });
  const isFinished = action.isSuccess && action.data !== KEEP_FORM_OPEN;

  // Navigation waits for the render in which the guard is off.
  useDiscardGuard((isDirty || hasOtherChanges) && !isFinished);
  const leaveScreen = useEffectEvent(onFinished);
  useEffect(() => {
    if (isFinished) leaveScreen();
  }, [isFinished]);

  const footer = (
    <>
      <ErrorNotice error={action.error} />
      <Button
        label={submitLabel ?? t`Save`}
        disabled={isSubmitDisabled || isFinished}
        isLoading={action.isPending}
        onPress={form.handleSubmit((values) => action.mutate(() => onSubmit(values)))}
      />
    </>
  );

  return (
    <KeyboardLayout footer={footer}>
      <Stack.Screen options={{ title }} />
      {children}
      {destructiveAction && (
        <Button
          variant="destructive"
          label={destructiveAction.label}
          disabled={action.isPending}
          onPress={() => action.mutate(destructiveAction.run)}
        />
      )}
    </KeyboardLayout>
  );
}
