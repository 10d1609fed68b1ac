import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { DependenciesContext, type AppDependencies } from './dependencies';

const routeContext = require.context('./app');

export function AppRoot({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <ExpoRoot context={routeContext} />
    </DependenciesContext>
  );
}
