import { useState } from 'react';
import { useDependencies } from '../dependencies';

/** Returns one key per mounted form, so that saving again after a lost response creates no duplicate. */
export function useIdempotencyKey(): string {
  const { createUuid } = useDependencies();
  const [idempotencyKey] = useState(() => createUuid());
  return idempotencyKey;
}
