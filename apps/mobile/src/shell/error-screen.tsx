import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { EmptyState } from '@salon/ui/components/empty-state';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

/** Replaces a route that throws while it renders. Without an error boundary, a release build exits. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title={t`This screen isn't working`}
      message={t`Everything you saved is still there.`}
    >
      <Button variant="secondary" label={t`Try again`} onPress={retry} />
    </EmptyState>
  );
}
