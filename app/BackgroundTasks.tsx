import { useAccountUpkeep } from '@/src/hooks/useAccountUpkeep';

/** Runs the work that lasts as long as a user is signed in. */
export function BackgroundTasks() {
  useAccountUpkeep();
  return null;
}
