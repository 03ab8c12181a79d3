import type { Me } from '@frutear/core/profile';
import { createContext, use } from 'react';

export const CurrentUserContext = createContext<Me | null>(null);

export function useCurrentUser(): Me {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser requires a CurrentUserContext provider.');
  return user;
}
