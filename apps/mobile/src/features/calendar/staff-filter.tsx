import { useLingui } from '@lingui/react/macro';
import type { StaffMember } from '@salon/api/routes/staff';
import { ChoiceGroup } from '@salon/ui/components/choice-group';
import { spacing } from '@salon/ui/theme/metrics';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

interface StaffFilterProps {
  staff: StaffMember[];
  /** `null` selects everyone. */
  staffId: string | null;
  onChange: (staffId: string | null) => void;
}

export function StaffOrEveryoneChoice({ staff, staffId, onChange }: StaffFilterProps): ReactNode {
  const { t } = useLingui();
  const options = [{ value: null, label: t`Everyone` }, ...staff.map(({ id, name }) => ({ value: id, label: name }))];
  return <ChoiceGroup label={t`Team member`} options={options} value={staffId} onChange={onChange} />;
}

export function StaffFilter(props: StaffFilterProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
      contentContainerStyle={styles.content}
    >
      <StaffOrEveryoneChoice {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
