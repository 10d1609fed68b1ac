import type { ContactDetails } from '@salon/api/schemas/contact';
import { BookingProvider, type BookingPlatform, type ScreenContainerProps } from '@salon/booking/booking-provider';
import { formatPhone } from '@salon/domain/phone';
import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardLayout } from '../../components/keyboard-layout';
import { Screen } from '../../components/screen';
import { useToasts } from '../../components/use-toasts';
import { useDependencies } from '../../dependencies';
import { useSession } from '../../session/session-context';
import { useUpdateUser } from '../../session/use-update-user';
import { getBusinessHref } from '../links/get-business-href';
import { useRequestPushPermission } from '../push/push-queries';

/** Provides the phone's platform to the screens of `@salon/booking`. */
export function PhoneBookingProvider({ children }: { children: ReactNode }): ReactNode {
  const { api, user } = useSession();
  const { openUrl, openHostedPage, createUuid, getCurrentTime } = useDependencies();
  const { showError } = useToasts();
  const updateUser = useUpdateUser();
  const requestPushPermission = useRequestPushPermission();

  function handleBooked({ name, phone, email }: ContactDetails): void {
    // A booking under another address sends nothing to this account.
    if (email !== user?.email) return;
    // The profile prefills the next booking.
    if (!user.name || !user.phone) updateUser.mutate({ name: user.name || name, phone: user.phone ?? phone });
    requestPushPermission();
  }

  const platform: BookingPlatform = {
    api,
    isPhoneApp: true,
    contactDetails: { name: user?.name, phone: user?.phone ? formatPhone(user.phone) : undefined, email: user?.email },
    ScreenContainer,
    getBusinessHref,
    leaveForm,
    onBooked: handleBooked,
    openUrl: (url) => void openUrl(url).catch(showError),
    // If the browser cannot open, the client continues to the hold, from where they can try again or release it.
    openCheckout: (checkoutUrl) => openHostedPage(checkoutUrl).catch(showError),
    createIdempotencyKey: createUuid,
    getCurrentTime,
  };
  return <BookingProvider platform={platform}>{children}</BookingProvider>;
}

/** Replaces all steps in the booking stack, so that closing `href` returns to where the client started. */
function leaveForm(href: string): void {
  router.dismissAll();
  router.replace(href);
}

function ScreenContainer({ title, footer, children }: ScreenContainerProps): ReactNode {
  if (!footer) return <Screen title={title}>{children}</Screen>;
  return (
    <KeyboardLayout footer={footer}>
      <Stack.Screen options={{ title }} />
      {children}
    </KeyboardLayout>
  );
}
