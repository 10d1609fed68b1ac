import { useLingui } from '@lingui/react/macro';
import type { ContactDetails } from '@salon/api/schemas/contact';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { Column } from '@salon/ui/components/layout';
import { emailInputProps, nameInputProps, phoneInputProps } from '@salon/ui/forms/input-props';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

/** The name, phone and e-mail fields of the form in the surrounding `FormProvider`. */
export function ContactFields(): ReactNode {
  const { t } = useLingui();
  const form = useFormContext<ContactDetails, unknown>();
  return (
    <Column gap="lg">
      <FormTextField form={form} name="name" nextName="phone" label={t`Your name`} {...nameInputProps} />
      <FormTextField form={form} name="phone" nextName="email" label={t`Phone number`} {...phoneInputProps} />
      <FormTextField form={form} name="email" label={t`E-mail address`} returnKeyType="done" {...emailInputProps} />
    </Column>
  );
}
