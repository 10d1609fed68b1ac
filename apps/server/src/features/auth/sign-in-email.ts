import type { CodeRequest } from '@salon/api/routes/auth';
import { PRODUCT_NAME } from '@salon/domain/product';
import type { EmailMessage } from '../../providers/email-sender';

export function createSignInEmail({ email, locale }: CodeRequest, code: string, lifetimeMinutes: number): EmailMessage {
  const contentByLocale = {
    nl: {
      subject: `${code} is je inlogcode voor ${PRODUCT_NAME}`,
      text: `Je inlogcode is ${code}. De code is ${lifetimeMinutes} minuten geldig.\n\nHeb je geen code aangevraagd? Dan hoef je niets te doen.`,
    },
    en: {
      subject: `${code} is your ${PRODUCT_NAME} sign-in code`,
      text: `Your sign-in code is ${code}. It is valid for ${lifetimeMinutes} minutes.\n\nIf you did not ask for a code, you can ignore this e-mail.`,
    },
  };
  return { to: email, senderName: PRODUCT_NAME, ...contentByLocale[locale] };
}
