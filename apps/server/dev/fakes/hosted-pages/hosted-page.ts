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

const euroFormat = new Intl.NumberFormat('en', { style: 'currency', currency: 'EUR' });

export function formatCents(amountCents: number): string {
  return euroFormat.format(amountCents / 100);
}
