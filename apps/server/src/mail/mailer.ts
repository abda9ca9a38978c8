export type Mail = {
  to: string;
  subject: string;
  /** Plain text. The mailer escapes it for the HTML part. */
  paragraphs: string[];
  link?: { label: string; url: string };
  /** Goes into the Message-ID, so that a mail that is sent again is known as the same one. */
  id?: string;
};

export type Mailer = { send(mail: Mail): Promise<void> };
