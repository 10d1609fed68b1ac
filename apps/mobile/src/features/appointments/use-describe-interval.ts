import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

export function useDescribeInterval(): (intervalWeeks: number) => string {
  const { t } = useLingui();
  return (intervalWeeks) => t({ message: plural(intervalWeeks, { one: 'Every week', other: 'Every # weeks' }) });
}
