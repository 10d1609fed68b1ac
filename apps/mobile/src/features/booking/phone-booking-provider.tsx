import { BookingProvider, type BookingPlatform, type ScreenContainerProps } from '@salon/booking/booking-provider';
import { formatPhone } from '@salon/domain/phone';
import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardLayout } from '../../components/keyboard-layout';
import { Screen } from '../../components/screen';
import { useToasts } from '../../components/use-toasts';
import { useDependencies } from '../../dependencies';
import { useSession } from '../../session/session-context';

/** Provides the phone's platform to the screens of `@salon/booking`. */
export function PhoneBookingProvider({ children }: { children: ReactNode }): ReactNode {
  const { api, user } = useSession();
  const { openUrl, openHostedPage, createUuid, getCurrentTime } = useDependencies();
  const { showError } = useToasts();

  const platform: BookingPlatform = {
    api,
    isPhoneApp: true,
    contactDetails: { name: user?.name, phone: user?.phone ? formatPhone(user.phone) : undefined, email: user?.email },
    ScreenContainer,
    getBusinessHref: ({ slug }) => `/businesses/${slug}`,
    leaveForm: (href) => router.replace(href),
    openUrl: (url) => void openUrl(url).catch(showError),
    openCheckout: (checkoutUrl) => openHostedPage(checkoutUrl),
    createIdempotencyKey: createUuid,
    getCurrentTime,
  };
  return <BookingProvider platform={platform}>{children}</BookingProvider>;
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
