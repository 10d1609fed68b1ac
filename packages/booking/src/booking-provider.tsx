import type { ApiClient } from '@salon/api/client';
import type { ContactDetails } from '@salon/api/schemas/contact';
import type { PaymentOption } from '@salon/domain/payment-option';
import { useRequiredContext } from '@salon/ui/use-required-context';
import {
  createContext,
  useMemo,
  useState,
  type ComponentType,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

export interface ScreenContainerProps {
  title: string;
  /** The content starts with its own heading, so the container does not repeat the title as one. */
  hasOwnHeading?: boolean;
  /** The previous step, for a container that has no navigator header. */
  backLink?: { label: string; href: string };
  /** The primary action, which the keyboard must not cover. */
  footer?: ReactNode;
  /** Keeps the footer in view while the content scrolls, as the phone app always does. */
  isFooterSticky?: boolean;
  children: ReactNode;
}

/** What differs between the phone app and the booking page. */
export interface BookingPlatform {
  api: ApiClient;
  isPhoneApp: boolean;
  /** Prefills the forms. */
  contactDetails: Partial<ContactDetails>;
  ScreenContainer: ComponentType<ScreenContainerProps>;
  /** Returns the href of a Business Page. The hrefs of the later steps extend it. */
  getBusinessHref: (business: { slug: string; bookingPageUrl: string }) => string;
  /** Navigates to `href`, such that going back does not return to the submitted form. */
  leaveForm: (href: string) => void;
  /** Called after a booking is made, once the client is back from its checkout. */
  onBooked?: (contactDetails: ContactDetails) => void;
  /** Opens a phone number, an e-mail address, a map or a calendar file. */
  openUrl: (url: string) => void;
  /** Opens the provider's checkout and resolves when the client is back, whether or not they paid. */
  openCheckout: (checkoutUrl: string, managementToken: string) => Promise<void>;
  createIdempotencyKey: () => string;
  getCurrentTime: () => Date;
}

/** What the client entered on Confirm. It is kept while they pick another time. */
export interface BookingDraft extends ContactDetails {
  /** `null` unless the booking is for someone else. */
  attendeeName: string | null;
  paymentOption: PaymentOption;
}

/** An earlier appointment whose contact details the server copies to the next booking at that business. */
interface PreviousBooking {
  slug: string;
  managementToken: string;
}

interface BookingContextValue extends BookingPlatform {
  draft: Partial<BookingDraft>;
  setDraft: Dispatch<SetStateAction<Partial<BookingDraft>>>;
  previousBooking: PreviousBooking | null;
  setPreviousBooking: (previousBooking: PreviousBooking | null) => void;
}

const BookingContext = createContext<BookingContextValue | null>(null);

/** Mount it once, above the routes of all booking screens. `hrefs.ts` lists those routes. */
export function BookingProvider({ platform, children }: { platform: BookingPlatform; children: ReactNode }): ReactNode {
  const [draft, setDraft] = useState<Partial<BookingDraft>>({});
  const [previousBooking, setPreviousBooking] = useState<PreviousBooking | null>(null);
  const value = useMemo(
    () => ({ ...platform, draft, setDraft, previousBooking, setPreviousBooking }),
    [platform, draft, previousBooking],
  );
  return <BookingContext value={value}>{children}</BookingContext>;
}

export function useBookingContext(): BookingContextValue {
  return useRequiredContext(BookingContext, 'BookingContext');
}
