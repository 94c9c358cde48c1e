export type Reminder = { time: number; title: string; body: string };

/** The phone's local notifications. */
export type Notifier = {
  hasPermission(): Promise<boolean>;
  /** Prompts, unless the user has already decided. `channelName` appears in Android's settings. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Cancels every scheduled reminder, then schedules `reminders`. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Reports each tap on a reminder, including the one that launched the app. */
  watchTaps(listener: () => void): () => void;
};
