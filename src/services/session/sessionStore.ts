import { create } from 'zustand';

export type SessionUser = { id: string; email: string };

/** An `expired` session keeps the user's local data available until they sign in again. */
export type Session =
  | { status: 'signedOut'; user: null; token: null }
  | { status: 'signedIn' | 'expired'; user: SessionUser; token: string | null };

export const SIGNED_OUT_SESSION: Session = { status: 'signedOut', user: null, token: null };

export const useSession = create<Session>(() => SIGNED_OUT_SESSION);

/** Returns the user's id, or '' during the last render of a screen that sign-out unmounts. */
export function useUserId(): string {
  return useSession((session) => session.user?.id ?? '');
}
