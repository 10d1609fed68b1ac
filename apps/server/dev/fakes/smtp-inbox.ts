import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  parsedMail: ParsedMail;
}

/** An SMTP server on loopback that keeps its messages in memory. */
export class SmtpInbox extends EventEmitter<{ email: [ReceivedEmail] }> {
  /** Set to `false` to simulate an outage. */
  isAcceptingEmail = true;

  private readonly emails: ReceivedEmail[] = [];
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_address, _session, done): void => done(this.isAcceptingEmail ? null : new Error('Simulated outage')),
    onData: (stream, { envelope }, done): void => {
      simpleParser(stream, { skipTextToHtml: true, skipImageLinks: true }).then((parsedMail) => {
        for (const { address } of envelope.rcptTo) this.storeEmail(address, parsedMail);
        done();
      }, done);
    },
  });

  /** Listens on a free port and returns the SMTP URL. */
  async listen(): Promise<string> {
    const listener = this.server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  /** Lists the received e-mails, oldest first, optionally for one `recipient`. */
  listEmails(recipient?: string): ReceivedEmail[] {
    return this.emails.filter(({ to }) => !recipient || to === recipient.trim().toLowerCase());
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  private storeEmail(to: string, parsedMail: ParsedMail): void {
    const email = { to, subject: parsedMail.subject ?? '', text: parsedMail.text ?? '', parsedMail };
    this.emails.push(email);
    this.emit('email', email);
  }
}
