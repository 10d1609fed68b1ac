export interface EmailAttachment {
  filename: string;
  contentType: string;
  content: string;
}

export interface EmailMessage {
  to: string;
  senderName: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  attachments?: EmailAttachment[];
}

export interface EmailSender {
  /** Resolves when the mail server has accepted the message. */
  sendEmail(message: EmailMessage): Promise<void>;
  close(): void;
}
