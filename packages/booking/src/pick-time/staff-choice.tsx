import { useLingui } from '@lingui/react/macro';
import { Chip } from '@salon/ui/components/chip';
import { Row } from '@salon/ui/components/layout';
import { Section } from '@salon/ui/components/section';
import type { TouchableProps } from '@salon/ui/components/touchable';
import type { ReactNode } from 'react';
import type { StepParams } from '../hrefs';
import { listQualifiedStaff, type Selection } from '../selection';

interface StaffChoiceProps {
  selection: Selection;
  getChangeProps: (changes: StepParams) => TouchableProps;
}

/** Renders nothing unless there is a choice. */
export function StaffChoice({
  selection: { business, services, staffMember },
  getChangeProps,
}: StaffChoiceProps): ReactNode {
  const { t } = useLingui();
  const qualifiedStaff = listQualifiedStaff(business, services);
  if (qualifiedStaff.length < 2) return null;

  return (
    <Section title={t`With whom?`}>
      <Row gap="sm" canWrap>
        {[{ id: undefined, name: t`No preference` }, ...qualifiedStaff].map(({ id, name }) => {
          const isSelected = id === staffMember?.id;
          return (
            <Chip
              key={id ?? ''}
              label={name}
              aria-label={isSelected ? `${name}, ${t`selected`}` : name}
              isSelected={isSelected}
              {...getChangeProps({ staffId: id })}
            />
          );
        })}
      </Row>
    </Section>
  );
}
