import type { ReactNode } from 'react';
import { NotFoundState } from '../components/not-found-state';
import { Screen } from '../components/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="">
      <NotFoundState />
    </Screen>
  );
}
