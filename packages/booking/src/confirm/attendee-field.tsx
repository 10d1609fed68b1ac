import { useLingui } from '@lingui/react/macro';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { ListRow } from '@salon/ui/components/list-row';
import { nameInputProps } from '@salon/ui/forms/input-props';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { BookingDraft } from '../booking-provider';
import { createToggleProps } from './toggle-props';

export function AttendeeField(): ReactNode {
  const { t } = useLingui();
  const form = useFormContext<BookingDraft, unknown>();
  const isForSomeoneElse = useWatch({ control: form.control, name: 'attendeeName' }) !== null;

  return (
    <>
      <ListRow
        title={t`I'm booking for someone else`}
        icon={isForSomeoneElse ? SquareCheck : Square}
        trailing={false}
        style={styles.checkbox}
        {...createToggleProps('checkbox', isForSomeoneElse, () =>
          form.setValue('attendeeName', isForSomeoneElse ? null : ''),
        )}
      />
      {isForSomeoneElse && (
        <FormTextField
          form={form}
          name="attendeeName"
          label={t`Who is the appointment for?`}
          {...nameInputProps}
          autoComplete="off"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ checkbox: { paddingHorizontal: 0 } });
