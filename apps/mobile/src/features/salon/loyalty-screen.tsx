import { useLingui } from '@lingui/react/macro';
import { newBusinessSchema, type Business } from '@salon/api/routes/business';
import { ListCard } from '@salon/ui/components/card';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { QueryContent } from '@salon/ui/components/query-content';
import { Section } from '@salon/ui/components/section';
import { StampCard } from '@salon/ui/components/stamp-card';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormScreen } from '../../components/form-screen';
import { Stepper } from '../../components/stepper';
import { SwitchRow } from '../../components/switch-row';
import { useBusiness, useUpdateBusiness } from '../business/business-queries';

const loyaltySchema = newBusinessSchema.pick('loyaltyEnabled', 'loyaltyVisitsNeeded', 'loyaltyReward').required();

export function LoyaltyScreen(): ReactNode {
  const businessQuery = useBusiness();
  return <QueryContent query={businessQuery}>{(business) => <LoyaltyForm business={business} />}</QueryContent>;
}

function LoyaltyForm({ business }: { business: Business }): ReactNode {
  const { t } = useLingui();
  const updateBusiness = useUpdateBusiness();
  const { loyaltyEnabled, loyaltyVisitsNeeded, loyaltyReward } = business;
  const form = useSchemaForm(loyaltySchema, { loyaltyEnabled, loyaltyVisitsNeeded, loyaltyReward });
  const { field: isEnabled } = useController({ control: form.control, name: 'loyaltyEnabled' });
  const { field: visitsNeeded } = useController({ control: form.control, name: 'loyaltyVisitsNeeded' });
  const reward = useWatch({ control: form.control, name: 'loyaltyReward' });

  return (
    <FormScreen title={t`Loyalty card`} form={form} onSubmit={updateBusiness.mutateAsync}>
      <ListCard>
        <SwitchRow
          title={t`Give stamps`}
          subtitle={
            isEnabled.value
              ? t`Each completed appointment earns a stamp.`
              : t`Stamps that clients already have are kept.`
          }
          value={isEnabled.value}
          onChange={isEnabled.onChange}
        />
      </ListCard>
      <Stepper
        label={t`Visits needed for a reward`}
        min={2}
        max={50}
        value={visitsNeeded.value}
        onChange={visitsNeeded.onChange}
      />
      <FormTextField form={form} name="loyaltyReward" label={t`Reward`} hint={t`For example: a free haircut`} />
      <Section title={t`Preview`}>
        <StampCard
          businessName={business.name}
          stampCount={Math.ceil(visitsNeeded.value / 3)}
          visitsNeeded={visitsNeeded.value}
          reward={reward}
        />
      </Section>
    </FormScreen>
  );
}
