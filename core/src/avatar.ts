export interface Avatar {
  body: number;
  hat: number;
  shirt: number;
  color: string;
}

/** How many choices each part has. Parts count from 0. */
export const AVATAR_CHOICES = { body: 6, hat: 6, shirt: 6 } as const;
export type AvatarPart = keyof typeof AVATAR_CHOICES;

export const DEFAULT_AVATAR: Avatar = { body: 0, hat: 0, shirt: 0, color: '#E8593C' };
