import { useReportQueue } from '@/src/data/videoReports';
import { useAccountUpkeep } from '@/src/hooks/useAccountUpkeep';
import { useReminders } from '@/src/hooks/useReminders';
import { useReviewMediaCache } from '@/src/hooks/useReviewMediaCache';

/** Runs the work that lasts as long as a user is signed in. */
export function BackgroundTasks() {
  useAccountUpkeep();
  useReminders();
  useReviewMediaCache();
  useReportQueue();
  return null;
}
