import { PickTimeScreen } from '@salon/booking/pick-time/pick-time-screen';
import type { ReactNode } from 'react';
import { useForms } from '../forms/use-forms';
import { useSlug } from '../page-data';

export default function PickTimeRoute(): ReactNode {
  // Downloads the next step while the client picks a time.
  useForms();
  return <PickTimeScreen slug={useSlug()} />;
}
