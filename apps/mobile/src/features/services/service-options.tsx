import { useLingui } from '@lingui/react/macro';
import { ListCard, Separator } from '@salon/ui/components/card';
import { Chip } from '@salon/ui/components/chip';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { Icon } from '@salon/ui/components/icon';
import { Column, Row } from '@salon/ui/components/layout';
import { ListRow } from '@salon/ui/components/list-row';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { SwitchRow } from '../../components/switch-row';
import type { ServiceFormReturn } from './service-form-schema';
import { useServices } from './service-queries';
import { ServiceTimingFields } from './service-timing-fields';

/** The fields that most services do not need. They start collapsed unless the service uses one. */
export function ServiceOptions({ form }: { form: ServiceFormReturn }): ReactNode {
  const { t } = useLingui();
  const [isExpanded, setIsExpanded] = useState(() =>
    form
      .getValues(['category', 'description', 'isFromPrice', 'processingDurationMinutes', 'bufferMinutes'])
      .some(Boolean),
  );
  const { field: isFromPrice } = useController({ control: form.control, name: 'isFromPrice' });

  if (!isExpanded) {
    return (
      <ListCard>
        <ListRow
          title={t`More options`}
          subtitle={t`Category, description, processing time`}
          trailing={<Icon icon={ChevronDown} color="outline" />}
          aria-expanded={false}
          onPress={() => setIsExpanded(true)}
        />
      </ListCard>
    );
  }
  return (
    <>
      <Separator />
      <CategoryField form={form} />
      <FormTextField form={form} name="description" label={t`Description`} multiline />
      <ListCard>
        <SwitchRow
          title={t`Show as a "from" price`}
          subtitle={t`The final price can be higher.`}
          value={isFromPrice.value}
          onChange={isFromPrice.onChange}
        />
      </ListCard>
      <ServiceTimingFields form={form} />
    </>
  );
}

function CategoryField({ form }: { form: ServiceFormReturn }): ReactNode {
  const { t } = useLingui();
  const { data: services = [] } = useServices();
  const { field } = useController({ control: form.control, name: 'category' });
  const categories = [...new Set(services.flatMap(({ category }) => category ?? []))];

  return (
    <Column gap="sm">
      <FormTextField form={form} name="category" nextName="description" label={t`Category`} />
      {categories.length > 0 && (
        <Row gap="sm" canWrap>
          {categories.map((category) => (
            <Chip
              key={category}
              label={category}
              isSelected={category === field.value}
              onPress={() => field.onChange(category)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
