import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { CLIENT_FIELDS, type ClientField, type ClientImportPreview } from '@salon/api/routes/imports';
import { ListCard } from '@salon/ui/components/card';
import { Section } from '@salon/ui/components/section';
import type { ReactNode } from 'react';
import { findColumnField, remapColumn } from './column-mapping';
import { OptionRow } from './option-row';
import type { ImportQuery } from './use-import-flow';

const LABEL_BY_FIELD: Record<ClientField, MessageDescriptor> = {
  fullName: msg`Full name`,
  firstName: msg`First name`,
  middleName: msg`Middle name`,
  lastName: msg`Last name`,
  phone: msg`Phone`,
  email: msg`E-mail address`,
  notes: msg`Notes`,
};

interface ColumnSectionProps {
  preview: ClientImportPreview;
  disabled: boolean;
  onChange: (query: ImportQuery) => void;
}

export function ColumnSection({ preview: { columns, mapping }, disabled, onChange }: ColumnSectionProps): ReactNode {
  const { t } = useLingui();
  const options = [
    ...CLIENT_FIELDS.map((field) => ({ value: field, label: t(LABEL_BY_FIELD[field]), tone: 'primary' as const })),
    { value: null, label: t`Skip`, tone: 'neutral' as const },
  ];

  return (
    <Section title={t`What each column holds`}>
      <ListCard>
        {columns.map(({ header, example }, columnIndex) => {
          const columnNumber = columnIndex + 1;
          return example ? (
            <OptionRow
              key={columnIndex}
              title={header || t`Column ${columnNumber}`}
              subtitle={example}
              options={options}
              value={findColumnField(mapping, columnIndex)}
              disabled={disabled}
              onChange={(field) => onChange(remapColumn(mapping, columnIndex, field))}
            />
          ) : null;
        })}
      </ListCard>
    </Section>
  );
}
