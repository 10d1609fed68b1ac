import { useLingui } from '@lingui/react/macro';
import { notesSchema } from '@salon/api/schemas/text';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import { type } from 'arktype';
import { useState, type ReactNode } from 'react';
import { FormScreen } from '../../components/form-screen';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';

const notesFormSchema = type({ notes: notesSchema });

interface NotesFormProps {
  title: string;
  routeKey: 'PATCH /api/appointments/:id' | 'PATCH /api/clients/:id';
  record: { id: string; notes: string };
}

export function NotesForm({ title, routeKey, record }: NotesFormProps): ReactNode {
  const { t } = useLingui();
  const enqueueWrite = useEnqueueWrite();
  // If another device changes the notes while this form is open, saving must report a conflict.
  const [previousNotes] = useState(record.notes);
  const form = useSchemaForm(notesFormSchema, { notes: previousNotes });

  function saveNotes({ notes }: { notes: string }): Promise<void> {
    return enqueueWrite({ routeKey, params: { id: record.id }, body: { notes, previousNotes } });
  }

  return (
    <FormScreen title={title} form={form} onSubmit={saveNotes}>
      <FormTextField form={form} name="notes" label={t`Notes`} hint={t`Clients never see these.`} multiline autoFocus />
    </FormScreen>
  );
}
