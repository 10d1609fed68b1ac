import { ApiError } from '@salon/api/errors';

interface NotesEdit {
  notes?: string;
  previousNotes?: string;
}

/** Refuses an edit that would overwrite text that its author has not seen. */
export function assertNoNotesConflict(storedNotes: string, { notes, previousNotes }: NotesEdit): void {
  if (notes === undefined || previousNotes === undefined) return;

  if (storedNotes !== previousNotes && storedNotes !== notes) {
    throw new ApiError('notes_conflict', 'previousNotes differs from the stored notes');
  }
}
