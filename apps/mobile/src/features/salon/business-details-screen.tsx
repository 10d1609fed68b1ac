import { useLingui } from '@lingui/react/macro';
import { newBusinessSchema, type Business } from '@salon/api/routes/business';
import { formatPhone } from '@salon/domain/phone';
import { normalizeSlug } from '@salon/domain/slug';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { Notice } from '@salon/ui/components/notice';
import { QueryContent } from '@salon/ui/components/query-content';
import { emailInputProps, phoneInputProps } from '@salon/ui/forms/input-props';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '../../components/form-screen';
import { addressInputProps, salonNameInputProps } from '../business/business-input-props';
import { useBusiness, useUpdateBusiness } from '../business/business-queries';
import { useSlugField } from '../business/use-slug-field';

const detailsSchema = newBusinessSchema.pick(
  'name',
  'slug',
  'addressText',
  'phone',
  'contactEmail',
  'kvkNumber',
  'description',
);

export function BusinessDetailsScreen(): ReactNode {
  const businessQuery = useBusiness();
  return <QueryContent query={businessQuery}>{(business) => <BusinessDetailsForm business={business} />}</QueryContent>;
}

function BusinessDetailsForm({ business }: { business: Business }): ReactNode {
  const { t } = useLingui();
  const updateBusiness = useUpdateBusiness();
  const { name, slug, addressText, phone, contactEmail, kvkNumber, description } = business;
  const form = useSchemaForm(detailsSchema, {
    name,
    slug,
    addressText,
    phone: formatPhone(phone),
    contactEmail,
    kvkNumber,
    description,
  });
  const slugText = useWatch({ control: form.control, name: 'slug' });
  const slugField = useSlugField(slugText);

  return (
    <FormScreen
      title={t`Salon details`}
      form={form}
      isSubmitDisabled={Boolean(slugField.error)}
      onSubmit={updateBusiness.mutateAsync}
    >
      <FormTextField form={form} name="name" nextName="slug" label={t`Salon name`} {...salonNameInputProps} />
      <FormTextField form={form} name="slug" nextName="addressText" {...slugField} />
      {normalizeSlug(slugText) !== slug && (
        <Notice message={t`Your old link and QR code lead to the new address until another salon takes the old one.`} />
      )}
      <FormTextField
        form={form}
        name="addressText"
        nextName="phone"
        label={t`Street, number and town`}
        {...addressInputProps}
      />
      <FormTextField form={form} name="phone" nextName="contactEmail" label={t`Phone number`} {...phoneInputProps} />
      <FormTextField
        form={form}
        name="contactEmail"
        nextName="kvkNumber"
        label={t`E-mail address for clients (optional)`}
        hint={t`Replies to confirmations and reminders go here. Without it, we ask clients to call.`}
        {...emailInputProps}
      />
      <FormTextField
        form={form}
        name="kvkNumber"
        nextName="description"
        label={t`KvK number (optional)`}
        inputMode="numeric"
      />
      <FormTextField
        form={form}
        name="description"
        label={t`About your salon (optional)`}
        hint={t`Clients read this on your booking page.`}
        multiline
      />
    </FormScreen>
  );
}
