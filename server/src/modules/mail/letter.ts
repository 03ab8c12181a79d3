import type { Locale } from '@frutear/core/locale';
import escapeHtml from 'escape-html';
import type { Mail } from '../../services/mailer';

interface Letter {
  to: string;
  locale: Locale;
  subject: string;
  heading: string;
  code?: string;
  paragraphs: string[];
  link?: { label: string; url: string };
  footer: string;
}

const STYLES = {
  page: 'margin:0;padding:24px 12px;background:#F5F7F5;font:16px/1.5 Inter,Helvetica,Arial,sans-serif;color:#1B1B1B',
  card: 'max-width:440px;margin:auto;background:#FFFFFF;border-radius:20px;overflow:hidden',
  brand: 'padding:16px 24px;background:#2E7D32;color:#FFFFFF;font-size:22px;font-weight:600',
  heading: 'margin:0 0 16px;font-size:22px;color:#16391A',
  code: 'padding:16px;border-radius:10px;background:#E3F1E3;color:#16391A;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center',
  link: 'display:inline-block;padding:12px 24px;border-radius:10px;background:#2E7D32;color:#FFFFFF;font-weight:600;text-decoration:none',
  footer: 'margin:24px 0 0;font-size:13px;color:#4A4F4A',
};

/** A branded mail, in text and HTML, that loads nothing from anywhere. */
export function composeLetter({
  to,
  locale,
  subject,
  heading,
  code,
  paragraphs,
  link,
  footer,
}: Letter): Mail {
  const text = [
    heading,
    code,
    ...paragraphs,
    link && `${link.label}: ${link.url}`,
    footer,
    'Frutear',
  ];
  const html = [
    `<!doctype html><html lang="${locale}"><body style="${STYLES.page}"><div style="${STYLES.card}">`,
    `<div style="${STYLES.brand}">Frutear</div><div style="padding:24px">`,
    `<h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>`,
    code && `<p style="${STYLES.code}">${escapeHtml(code)}</p>`,
    ...paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`),
    link &&
      `<a href="${escapeHtml(link.url)}" style="${STYLES.link}">${escapeHtml(link.label)}</a>`,
    `<p style="${STYLES.footer}">${escapeHtml(footer)}</p></div></div></body></html>`,
  ];
  return {
    to,
    subject,
    text: text.filter(Boolean).join('\n\n'),
    html: html.filter(Boolean).join('\n'),
  };
}
