import { useLingui } from '@lingui/react/macro';
import { notesSchema } from '@salon/api/schemas/text';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import { type } from 'arktype';
import { useState, type ReactNode } from 'react';
import { FormScreen } from '../../components/form-screen';

const notesFormSchema = type({ notes: notesSchema });

interface NotesFormProps {
  title: string;
  notes: string;
  onSubmit: (edit: { notes: string; previousNotes: string }) => Promise<unknown>;
}

export function NotesForm({ title, notes, onSubmit }: NotesFormProps): ReactNode {
  const { t } = useLingui();
  // If another device changes `notes` while this form is open, saving must report a conflict.
  const [previousNotes] = useState(notes);
  const form = useSchemaForm(notesFormSchema, { notes: previousNotes });

  return (
    <FormScreen title={title} form={form} onSubmit={(values) => onSubmit({ ...values, previousNotes })}>
      <FormTextField form={form} name="notes" label={t`Notes`} hint={t`Clients never see these.`} multiline autoFocus />
    </FormScreen>
  );
}
