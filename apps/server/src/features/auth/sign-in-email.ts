import type { CodeRequest } from '@salon/api/routes/auth';
import { PRODUCT_NAME } from '@salon/domain/product';
import { renderEmail } from '../../email/render-email';
import type { EmailMessage } from '../../providers/email-sender';

export function createSignInEmail({ email, locale }: CodeRequest, code: string, lifetimeMinutes: number): EmailMessage {
  const textsByLocale = {
    nl: {
      subject: `${code} is je inlogcode voor ${PRODUCT_NAME}`,
      heading: 'Je inlogcode',
      validity: `${lifetimeMinutes} minuten geldig`,
      note: 'Heb je geen code aangevraagd? Dan hoef je niets te doen.',
    },
    en: {
      subject: `${code} is your ${PRODUCT_NAME} sign-in code`,
      heading: 'Your sign-in code',
      validity: `Valid for ${lifetimeMinutes} minutes`,
      note: 'If you did not ask for a code, you can ignore this e-mail.',
    },
  };
  const { subject, heading, validity, note } = textsByLocale[locale];

  return renderEmail(email, {
    locale,
    senderName: PRODUCT_NAME,
    subject,
    heading,
    paragraphs: [],
    highlight: { title: code, subtitle: validity },
    details: [],
    notes: [note],
    footerLines: [],
  });
}
