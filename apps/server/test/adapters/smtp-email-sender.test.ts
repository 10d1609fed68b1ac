import { expect, onTestFinished, test } from 'vitest';
import { SmtpInbox } from '../../dev/fakes/smtp-inbox';
import { createSmtpEmailSender } from '../../src/adapters/smtp-email-sender';

const MESSAGE = { to: 'sanne@example.com', senderName: 'Renée, "Haar & Zo"', subject: 'Föhnen', text: '€ 25,00' };

async function createSenderWithInbox() {
  const inbox = new SmtpInbox();
  const sender = createSmtpEmailSender({ smtpUrl: await inbox.listen(), senderAddress: 'noreply@example.com' });
  onTestFinished(() => {
    sender.close();
    return inbox.close();
  });
  return { sender, inbox };
}

test('delivers the sender name, subject and text unchanged', async () => {
  const { sender, inbox } = await createSenderWithInbox();

  await sender.sendEmail(MESSAGE);

  const [{ subject, text, parsedMail }] = inbox.listEmails(MESSAGE.to);
  expect(parsedMail.from.value).toEqual([{ name: MESSAGE.senderName, address: 'noreply@example.com' }]);
  expect(subject).toBe(MESSAGE.subject);
  expect(text.trim()).toBe(MESSAGE.text);
});

test.each(['senderName', 'subject'])('does not let a line break in %s add a header', async (fieldName) => {
  const { sender, inbox } = await createSenderWithInbox();

  await sender.sendEmail({ ...MESSAGE, [fieldName]: 'Salon\r\nCc: other@example.com' });

  expect(inbox.listEmails().map(({ to }) => to)).toEqual([MESSAGE.to]);
  expect(inbox.listEmails()[0].parsedMail.headers.has('cc')).toBe(false);
});

test("rejects with the response code and without the mail server's text", async () => {
  const { sender, inbox } = await createSenderWithInbox();
  inbox.isAcceptingEmail = false;

  await expect(sender.sendEmail(MESSAGE)).rejects.toMatchObject({
    message: 'SMTP delivery failed (code: EENVELOPE, responseCode: 550)',
  });
});

test('delivers again after an outage', async () => {
  const { sender, inbox } = await createSenderWithInbox();
  inbox.isAcceptingEmail = false;
  await expect(sender.sendEmail(MESSAGE)).rejects.toThrow();
  inbox.isAcceptingEmail = true;

  await sender.sendEmail(MESSAGE);

  expect(inbox.listEmails()).toHaveLength(1);
});
