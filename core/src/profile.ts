import * as z from 'zod/mini';
import { type Avatar, AVATAR_CHOICES, type AvatarPart } from './avatar';
import { lineField } from './fields';
import { closestLocale, type Locale } from './locale';

export const NICKNAME_LENGTH = { min: 2, max: 24 };

const partField = (part: AvatarPart) => z.int().check(z.gte(0), z.lt(AVATAR_CHOICES[part]));

const avatarField = z.object({
  body: partField('body'),
  hat: partField('hat'),
  shirt: partField('shirt'),
  color: z.string().check(z.regex(/^#([\da-f]{3}){1,2}$/i, 'expected a colour like #2E7D32')),
});

export const nicknameField = lineField(NICKNAME_LENGTH.min, NICKNAME_LENGTH.max);
export const localeField = z.pipe(z.string().check(z.maxLength(35)), z.transform(closestLocale));

export const profileChange = z.partial(
  z.object({
    nickname: nicknameField,
    avatar: avatarField,
    showInCount: z.boolean(),
    walkEmails: z.boolean(),
    locale: localeField,
  }),
);
export type ProfileChange = z.output<typeof profileChange>;

/** A walker as others see them. */
export interface Walker {
  id: string;
  nickname: string;
  /** Null until Avatar setup is done. */
  avatar: Avatar | null;
}

export interface Me extends Walker {
  email: string;
  showInCount: boolean;
  walkEmails: boolean;
  locale: Locale;
}
