import { useLingui } from '@lingui/react/macro';
import { newBusinessSchema } from '@salon/api/routes/business';
import { PRODUCT_NAME } from '@salon/domain/product';
import { suggestSlug } from '@salon/domain/slug';
import { Field } from '@salon/ui/components/field';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { phoneInputProps } from '@salon/ui/forms/input-props';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormScreen } from '../../components/form-screen';
import { useSession } from '../../session/session-context';
import { addressInputProps, salonNameInputProps } from '../business/business-input-props';
import { useSlugField } from '../business/use-slug-field';
import { DEFAULT_TIME_RANGE } from '../opening-hours/weekly-hours';
import { WeeklyHoursEditor } from '../opening-hours/weekly-hours-editor';
import { OnboardingHeader } from './onboarding-header';
import { useCreateBusiness } from './use-create-business';

const onboardingSchema = newBusinessSchema.pick('name', 'slug', 'addressText', 'phone', 'openingHours');

const TUESDAY_TO_SATURDAY = [2, 3, 4, 5, 6];

const defaultValues = {
  name: '',
  slug: '',
  addressText: '',
  phone: '',
  openingHours: TUESDAY_TO_SATURDAY.map((weekday) => ({ weekday, ...DEFAULT_TIME_RANGE })),
};

export function OnboardingScreen(): ReactNode {
  const { user } = useSession();
  // Read once: after the form has created the business, it stays mounted to open Services.
  const [hadBusiness] = useState(Boolean(user?.businessId));
  return hadBusiness ? <Redirect href="/" /> : <OnboardingForm />;
}

function OnboardingForm(): ReactNode {
  const { t } = useLingui();
  const createBusiness = useCreateBusiness();
  const form = useSchemaForm(onboardingSchema, defaultValues);
  const { field: name, formState } = useController({ control: form.control, name: 'name' });
  const { field: openingHours } = useController({ control: form.control, name: 'openingHours' });
  const slugText = useWatch({ control: form.control, name: 'slug' });
  const slugField = useSlugField(slugText);

  function changeName(newName: string): void {
    const isSlugSuggested = slugText === suggestSlug(name.value);
    if (isSlugSuggested) form.setValue('slug', suggestSlug(newName), { shouldValidate: formState.isSubmitted });
    name.onChange(newName);
  }

  return (
    <FormScreen
      title={PRODUCT_NAME}
      form={form}
      isSubmitDisabled={Boolean(slugField.error)}
      onSubmit={createBusiness.mutateAsync}
      onFinished={() => router.replace('/services', { withAnchor: true })}
    >
      <OnboardingHeader />
      <FormTextField
        form={form}
        name="name"
        nextName="slug"
        label={t`Salon name`}
        {...salonNameInputProps}
        onChangeText={changeName}
      />
      <FormTextField form={form} name="slug" nextName="addressText" {...slugField} />
      <FormTextField
        form={form}
        name="addressText"
        nextName="phone"
        label={t`Street, number and town`}
        {...addressInputProps}
      />
      <FormTextField form={form} name="phone" label={t`Phone number`} {...phoneInputProps} />
      <Field label={t`Opening hours`}>
        <WeeklyHoursEditor closedLabel={t`Closed`} weeklyHours={openingHours.value} onChange={openingHours.onChange} />
      </Field>
    </FormScreen>
  );
}
