import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { useUserId } from '@/src/services/session/sessionStore';
import { getUserStorageKey, readStoredValue, writeStoredValue } from '@/src/storage/userStorage';

import type { ApiClient } from './apiClient';
import { ApiError } from './apiError';
import { refreshQueries } from './refreshQueries';
import { useApi } from './useApi';

const REPORT_QUEUE_QUERY_KEY = ['videoReportQueue'];

const reportSchema = z.object({ videoId: z.string(), playerErrorCode: z.int().nullable() });

/** Each report has its own key, so adding one cannot race with sending the others. */
function getReportKey(userId: string, videoId: string): string {
  return getUserStorageKey(userId, `videoReport:${videoId}`);
}

/** The server has read the report and refused it, so sending it again would not help. */
function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status > 401 && error.status < 500;
}

async function sendQueuedReports(api: ApiClient, userId: string): Promise<number> {
  const allKeys = await AsyncStorage.getAllKeys();
  const keys = allKeys.filter((key) => key.startsWith(getReportKey(userId, '')));
  for (const key of keys) {
    const report = await readStoredValue(key, reportSchema);
    if (report !== null) {
      await api
        .POST('/videos/{video_id}/reports', {
          params: { path: { video_id: report.videoId } },
          body: { playerErrorCode: report.playerErrorCode },
        })
        .catch((error: unknown) => {
          if (!isRefusal(error)) throw error;
        });
    }
    await AsyncStorage.removeItem(key);
  }
  return keys.length;
}

/** Sends the queued reports while mounted: at once, on reconnecting, and with backoff on failure. */
export function useReportQueue(): void {
  const api = useApi();
  const userId = useUserId();
  useQuery({
    queryKey: [...REPORT_QUEUE_QUERY_KEY, userId],
    queryFn: () => sendQueuedReports(api, userId),
    networkMode: 'online',
    retry: (_failureCount, error) => !(error instanceof ApiError && error.status === 401),
    staleTime: 0,
    notifyOnChangeProps: [],
  });
}

/** Queues a report that `videoId` is unavailable. */
export function useUnavailableReport(videoId: string, playerErrorCode: number | null): void {
  const userId = useUserId();
  const queryClient = useQueryClient();
  useReportQueue();

  useEffect(() => {
    void writeStoredValue(getReportKey(userId, videoId), { videoId, playerErrorCode }).then(() =>
      refreshQueries(queryClient, REPORT_QUEUE_QUERY_KEY),
    );
  }, [queryClient, userId, videoId, playerErrorCode]);
}
