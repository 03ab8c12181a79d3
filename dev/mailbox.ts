import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Mail, Mailer } from '@frutear/server/services/mailer';
import escapeHtml from 'escape-html';

const MAILS_KEPT = 30;

function page(mails: Mail[]): string {
  const entries = mails.map(
    ({ to, subject, html }, index) => `<details ${index === 0 ? 'open' : ''}>
      <summary><b>${escapeHtml(subject)}</b> to ${escapeHtml(to)}</summary>
      <iframe title="Mail" sandbox="allow-top-navigation" srcdoc="${escapeHtml(`<base target="_top">${html}`)}"></iframe></details>`,
  );
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Frutear dev mailbox</title>
    <style>body{font:16px sans-serif;max-width:640px;margin:auto;padding:16px}summary{padding:12px 0}iframe{width:100%;height:440px;border:0}</style>
    <h1>Frutear dev mailbox</h1><p><a href="/">Check for new mail</a></p>${entries.join('') || '<p>No mail yet.</p>'}`;
}

/** Stands in for SMTP: prints each mail's subject, and shows the mails on a loopback page. */
export async function startMailbox(port: number): Promise<Mailer> {
  const mails: Mail[] = [];
  const server = createServer((_req, res) =>
    res.setHeader('Content-Type', 'text/html; charset=utf-8').end(page(mails)),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    async send(mail) {
      mails.unshift(mail);
      mails.splice(MAILS_KEPT);
      console.log(`Mail to ${mail.to}: ${mail.subject}`);
    },
  };
}
