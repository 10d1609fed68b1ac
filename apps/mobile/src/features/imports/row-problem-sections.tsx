import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ClientImportResult, RowWarning, SkippedRow } from '@salon/api/routes/imports';
import { ListRow } from '@salon/ui/components/list-row';
import { Text } from '@salon/ui/components/text';
import type { ReactNode } from 'react';
import { PagedSection } from './paged-section';

const MESSAGE_BY_REASON: Record<(RowWarning | SkippedRow)['reason'], MessageDescriptor> = {
  invalid_phone: msg`This isn't a phone number, so it's left out.`,
  rounded_phone: msg`Excel has rounded this phone number, so it's left out.`,
  unusual_phone: msg`This phone number doesn't seem to exist. Check it.`,
  invalid_email: msg`This isn't an e-mail address, so it's left out.`,
  truncated_notes: msg`The notes are too long, and are left out from this text on.`,
  extra_cells: msg`This value is outside the columns, so it's left out.`,
  duplicate: msg`Already in your client list or earlier in this import.`,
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
      <PagedSection title={t`Warnings`} items={summary.warnings} renderItem={renderProblem} />
      <PagedSection title={t`Skipped rows`} items={unreadableRows} renderItem={renderProblem} />
      <PagedSection title={t`Skipped duplicates`} items={duplicateRows} renderItem={renderProblem} />
    </>
  );
}
