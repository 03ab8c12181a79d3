import nodemailer from 'nodemailer';
import pTimeout from 'p-timeout';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const SEND_TIMEOUT_MS = 6000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport(url, {
    from,
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
  return {
    async send(mail) {
      await pTimeout(transport.sendMail(mail), { milliseconds: SEND_TIMEOUT_MS });
    },
  };
}
