import type { ReactNode } from 'react';
import type { ScreenContainerProps } from '../booking-provider';
import type { Selection } from '../selection';

/**
 * A screen that ends in a form takes that form as a component. Its validation library is half the size of everything
 * else on the booking page, which therefore loads the forms later.
 */
export interface FormStepProps {
  selection: Selection;
  containerProps: Pick<ScreenContainerProps, 'title' | 'backLink'>;
  /** Goes above the fields. */
  summary: ReactNode;
}
