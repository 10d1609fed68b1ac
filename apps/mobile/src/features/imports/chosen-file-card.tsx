import { useLingui } from '@lingui/react/macro';
import { ListCard } from '@salon/ui/components/card';
import { ListRow } from '@salon/ui/components/list-row';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import type { ImportFlow } from './use-import-flow';

export function ChosenFileCard({ flow }: { flow: ImportFlow<unknown, unknown> }): ReactNode {
  const { t } = useLingui();
  const source = flow.upload?.source;
  if (!source) return null;

  return (
    <ListCard>
      <ListRow
        icon={FileCheck}
        title={source.name}
        subtitle={t`Choose another file`}
        disabled={flow.isPreviewing || flow.isImporting}
        onPress={flow.chooseFile}
      />
    </ListCard>
  );
}
