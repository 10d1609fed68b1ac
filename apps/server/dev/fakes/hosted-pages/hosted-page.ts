import { getFormatters } from '@salon/domain/formatters';

/** A page of a fake provider, as data. The same value renders the form and handles its submission. */
export interface HostedPage {
  title: string;
  sections: PageSection[];
  /** Where the browser goes after an action. Without it, the page reloads. */
  returnUrl?: string | null;
}

export interface PageSection {
  heading: string;
  text?: string;
  actions: PageAction[];
}

export interface PageAction {
  /** The value of the form field `action`. */
  name: string;
  label: string;
  run?: () => Promise<void>;
}

export function formatCents(amountCents: number): string {
  return getFormatters('en').formatPrice(amountCents);
}
