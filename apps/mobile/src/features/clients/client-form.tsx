import { useLingui } from '@lingui/react/macro';
import { newClientSchema } from '@salon/api/routes/clients';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { emailInputProps, nameInputProps, phoneInputProps } from '@salon/ui/forms/input-props';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import type { ReactNode } from 'react';
import { FormScreen } from '../../components/form-screen';

const clientFormSchema = newClientSchema.pick('name', 'phone', 'email');

export type ClientFormValues = typeof clientFormSchema.infer;

interface ClientFormProps {
  title: string;
  defaultValues: ClientFormValues;
  submitLabel?: string;
  hasOtherChanges?: boolean;
  onSubmit: (values: ClientFormValues) => Promise<unknown>;
  onFinished?: () => void;
  children?: ReactNode;
}

export function ClientForm({ defaultValues, children, ...screenProps }: ClientFormProps): ReactNode {
  const { t } = useLingui();
  const form = useSchemaForm(clientFormSchema, defaultValues);
  // Autofill would suggest the owner's own details.
  const fieldProps = { form, autoComplete: 'off' } as const;

  return (
    <FormScreen form={form} {...screenProps}>
      <FormTextField
        {...nameInputProps}
        {...fieldProps}
        name="name"
        nextName="phone"
        label={t`Name`}
        autoFocus={defaultValues.name === ''}
      />
      <FormTextField {...phoneInputProps} {...fieldProps} name="phone" nextName="email" label={t`Phone (optional)`} />
      <FormTextField
        {...emailInputProps}
        {...fieldProps}
        name="email"
        label={t`E-mail (optional)`}
        hint={t`Confirmations and reminders go to this address.`}
      />
      {children}
    </FormScreen>
  );
}
