import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ClientImportResult, RowWarning, SkippedRow } from '@salon/api/routes/imports';
import { ListRow } from '@salon/ui/components/list-row';
import { Notice } from '@salon/ui/components/notice';
import { Text } from '@salon/ui/components/text';
import type { ReactNode } from 'react';
import { PagedSection } from './paged-section';

const MESSAGE_BY_REASON: Record<(RowWarning | SkippedRow)['reason'], MessageDescriptor> = {
  garbled_name: msg`An accented letter seems to be misread, perhaps in other rows too. Save the original file as Excel (.xlsx) or CSV UTF-8.`,
  invalid_phone: msg`This isn't a phone number, so it's left out.`,
  rounded_phone: msg`Excel has rounded this phone number, so it's left out.`,
  unusual_phone: msg`This phone number doesn't seem to exist. Check it.`,
  invalid_email: msg`This isn't an e-mail address, so it's left out.`,
  partial_value: msg`Only the first phone number or e-mail address in this text is kept.`,
  formula_error: msg`This cell shows a formula error, so it's left out.`,
  extra_notes: msg`This note is left out, because another column already holds one.`,
  truncated_notes: msg`The notes are too long, and are left out from this text on.`,
  extra_cells: msg`This value is outside the columns, so it's left out.`,
  missing_cells: msg`This row has only one column. Check that it's a client.`,
  duplicate: msg`Already in your client list or earlier in this import.`,
  heading_or_total: msg`This looks like a heading or a total, not a client.`,
  missing_name: msg`The name is missing.`,
  invalid_name: msg`The name is longer than 100 characters.`,
  unbalanced_quotes: msg`A quotation mark is out of place, so later rows may be missing too. Correct it in the file.`,
};

interface RowProblemSectionsProps {
  summary: ClientImportResult;
  /** Contacts have no rows that the owner could look up. */
  hasRowNumbers?: boolean;
}

export function RowProblemSections({ summary, hasRowNumbers }: RowProblemSectionsProps): ReactNode {
  const { t } = useLingui();
  const duplicateRows = summary.skippedRows.filter(({ reason }) => reason === 'duplicate');
  const unreadableRows = summary.skippedRows.filter(({ reason }) => reason !== 'duplicate');
  const sheetNames = summary.skippedSheetNames.join(', ');

  function renderProblem(problem: RowWarning | SkippedRow): ReactNode {
    const { rowNumber, name, reason } = problem;
    const title = [hasRowNumbers && t`Row ${rowNumber}`, name].filter(Boolean).join(' · ');
    return (
      <ListRow title={title} subtitle={t(MESSAGE_BY_REASON[reason])}>
        {'value' in problem && (
          <Text variant="detail" color="warning" isStrong>
            {problem.value}
          </Text>
        )}
      </ListRow>
    );
  }

  return (
    <>
      {sheetNames ? (
        <Notice
          tone="warning"
          message={t`One sheet is read per file. Skipped: ${sheetNames}. To import another sheet, save it as its own file.`}
        />
      ) : null}
      <PagedSection title={t`Warnings`} items={summary.warnings} renderItem={renderProblem} />
      <PagedSection title={t`Skipped rows`} items={unreadableRows} renderItem={renderProblem} />
      <PagedSection title={t`Skipped duplicates`} items={duplicateRows} renderItem={renderProblem} />
    </>
  );
}
