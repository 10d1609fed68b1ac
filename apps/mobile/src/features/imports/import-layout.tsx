import { useLingui } from '@lingui/react/macro';
import { findErrorLineNumber } from '@salon/api/calendar-line-error';
import { Button } from '@salon/ui/components/button';
import { ErrorNotice } from '@salon/ui/components/error-notice';
import { Notice } from '@salon/ui/components/notice';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { closeScreen } from '../../components/close-screen';
import { KeyboardLayout } from '../../components/keyboard-layout';
import { ImportProgress, type ImportStep } from './import-progress';
import type { ImportFlow, ImportQuery } from './use-import-flow';

type AnyImportFlow = ImportFlow<unknown, unknown>;

interface ImportLayoutProps {
  title: string;
  flow: AnyImportFlow;
  /** The button that confirms the preview. It is left out while there is nothing to import. */
  confirmation?: { label: string; query: ImportQuery };
  children: ReactNode;
}

/** The progress bar, the error and the primary button around each step of an import. */
export function ImportLayout({ title, flow, confirmation, children }: ImportLayoutProps): ReactNode {
  const step = getStep(flow);
  const footer = (
    <>
      <ImportErrorNotice error={flow.error} />
      <PrimaryButton flow={flow} confirmation={confirmation} />
    </>
  );

  return (
    // The key scrolls each step to its top.
    <KeyboardLayout key={step} footer={footer}>
      <Stack.Screen options={{ title, headerRight: undefined }} />
      <ImportProgress step={step} />
      {children}
    </KeyboardLayout>
  );
}

function ImportErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useLingui();
  const lineNumber = findErrorLineNumber(error);
  if (lineNumber === null) return <ErrorNotice error={error} />;

  const message = t`Line ${lineNumber} of this file can't be read. Correct that line, or export your calendar again.`;
  return <Notice tone="danger" message={message} />;
}

function PrimaryButton({ flow, confirmation }: Pick<ImportLayoutProps, 'flow' | 'confirmation'>): ReactNode {
  const { t } = useLingui();
  const { upload } = flow;

  if (flow.result) return <Button label={t`Done`} onPress={closeScreen} />;
  if (flow.isImporting) return <Button label={t`Importing…`} isLoading />;
  if (flow.isPreviewing) return <Button label={t`Reading…`} isLoading />;
  if (!upload) return <Button label={t`Choose a file`} onPress={flow.chooseFile} />;
  if (!confirmation) return <Button label={t`Nothing to import`} disabled />;
  return (
    <Button
      label={confirmation.label}
      onPress={() => flow.startImport({ file: upload.file, query: confirmation.query })}
    />
  );
}

function getStep({ upload, result }: AnyImportFlow): ImportStep {
  if (result) return 'result';
  return upload ? 'preview' : 'selection';
}
