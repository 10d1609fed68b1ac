import { useLingui } from '@lingui/react/macro';
import { type } from 'arktype';
import { useEffect, useEffectEvent } from 'react';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useLocale } from '../i18n/use-formatters';
import { getValidationMessage } from '../i18n/validation-messages';

interface FormSchema<Values, Output> {
  (values: unknown): unknown;
  inferIn: Values;
  infer: Output;
}

/** Creates a form that validates with an arktype schema, shows translated errors and submits the parsed values. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: FormSchema<Values, Output>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Output> {
  const { t } = useLingui();
  const locale = useLocale();

  const form = useForm<Values, unknown, Output>({
    defaultValues,
    resolver(values) {
      const result = schema(values);
      if (!(result instanceof type.errors)) return { values: result as Output, errors: {} };

      const errors: FieldErrors<Values> = {};
      for (const error of result) {
        set(errors, error.path.join('.'), { type: error.code, message: t(getValidationMessage(error)) });
      }
      return { values: {}, errors };
    },
  });

  // An error holds translated text, so a language switch has to validate again.
  const { isSubmitted } = form.formState;
  const translateErrors = useEffectEvent(() => {
    if (isSubmitted) void form.trigger();
  });
  useEffect(() => translateErrors(), [locale]);

  return form;
}
