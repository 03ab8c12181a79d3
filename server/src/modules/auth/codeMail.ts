import type { Locale } from '@frutear/core/locale';
import { composeLetter } from '../mail/letter';

const WORDS = {
  en: {
    subject: 'is your Frutear code',
    heading: 'Your sign-in code',
    how: 'Type it in Frutear. It works once, for 10 minutes.',
    footer: "If you didn't ask for it, ignore this e-mail. Never give the code to anyone.",
  },
  'pt-BR': {
    subject: 'é o seu código do Frutear',
    heading: 'Seu código de acesso',
    how: 'Digite-o no Frutear. Ele vale uma vez, por 10 minutos.',
    footer: 'Se você não pediu, ignore este e-mail. Nunca passe o código para ninguém.',
  },
};

export function codeMail(to: string, code: string, locale: Locale) {
  const { subject, heading, how, footer } = WORDS[locale];
  return composeLetter({
    to,
    locale,
    subject: `${code} ${subject}`,
    heading,
    code,
    paragraphs: [how],
    footer,
  });
}
