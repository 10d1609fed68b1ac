import { useLingui } from '@lingui/react/macro';
import type { NewService } from '@salon/api/routes/services';
import { MAX_APPOINTMENT_MINUTES } from '@salon/domain/service-timing';
import { ChoiceGroup } from '@salon/ui/components/choice-group';
import { Field } from '@salon/ui/components/field';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormScreen, type DestructiveAction } from '../../components/form-screen';
import { Stepper } from '../../components/stepper';
import { serviceFormSchema, type ServiceFormValues } from './service-form-schema';
import { ServiceOptions } from './service-options';

interface ServiceFormProps {
  title: string;
  defaultValues: ServiceFormValues;
  onSubmit: (service: NewService) => Promise<unknown>;
  destructiveAction?: DestructiveAction;
}

export function ServiceForm({ defaultValues, ...screenProps }: ServiceFormProps): ReactNode {
  const { t } = useLingui();
  const { formatDuration } = useFormatters();
  const form = useSchemaForm(serviceFormSchema, defaultValues);
  const { field: duration } = useController({ control: form.control, name: 'durationMin' });
  const { field: depositType } = useController({ control: form.control, name: 'depositType' });

  const depositOptions = [
    { value: 'none', label: t`None` },
    { value: 'fixed', label: t`Amount` },
    { value: 'percent', label: t`Percentage` },
  ];

  return (
    <FormScreen form={form} {...screenProps}>
      <FormTextField form={form} name="name" nextName="priceCents" label={t`Name`} />
      <FormTextField form={form} name="priceCents" label={t`Price (€)`} inputMode="decimal" />
      <Stepper
        label={t`Duration`}
        value={duration.value}
        onChange={duration.onChange}
        min={5}
        max={MAX_APPOINTMENT_MINUTES}
        step={5}
        formatValue={formatDuration}
      />
      <Field label={t`Deposit`} hint={t`Clients pay it when they book online. You keep it if they don't show up.`}>
        <ChoiceGroup
          label={t`Deposit`}
          options={depositOptions}
          value={depositType.value}
          onChange={depositType.onChange}
        />
      </Field>
      {depositType.value === 'fixed' && (
        <FormTextField form={form} name="depositValue" label={t`Deposit (€)`} inputMode="decimal" />
      )}
      {depositType.value === 'percent' && (
        <FormTextField form={form} name="depositValue" label={t`Deposit (%)`} inputMode="numeric" />
      )}
      <ServiceOptions form={form} />
    </FormScreen>
  );
}
