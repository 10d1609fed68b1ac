export interface EmailMessage {
  to: string;
  senderName: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  /** Resolves when the mail server has accepted the message. */
  sendEmail(message: EmailMessage): Promise<void>;
  close(): void;
}
