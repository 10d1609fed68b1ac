import { useLingui } from '@lingui/react/macro';
import { userChangesSchema } from '@salon/api/routes/users';
import { formatPhone } from '@salon/domain/phone';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { Text } from '@salon/ui/components/text';
import { nameInputProps, phoneInputProps } from '@salon/ui/forms/input-props';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import type { ReactNode } from 'react';
import { FormScreen } from '../../components/form-screen';
import { useSession } from '../../session/session-context';
import { useUpdateUser } from '../../session/use-update-user';

const profileSchema = userChangesSchema.pick('name', 'phone');

export function ProfileScreen(): ReactNode {
  const { t } = useLingui();
  const { user } = useSession();
  const updateUser = useUpdateUser();
  const form = useSchemaForm(profileSchema, { name: user?.name, phone: user?.phone ? formatPhone(user.phone) : '' });

  return (
    <FormScreen title={t`Name and phone`} form={form} onSubmit={updateUser.mutateAsync}>
      <Text color="textMuted">{t`We fill these in for you when you book.`}</Text>
      <FormTextField form={form} name="name" nextName="phone" label={t`Your name`} {...nameInputProps} />
      <FormTextField form={form} name="phone" label={t`Phone number`} {...phoneInputProps} />
    </FormScreen>
  );
}
