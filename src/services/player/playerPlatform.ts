import type { ComponentType, Ref } from 'react';

import type { PlayerCommand } from './messages';

export type PlayerSource = {
  /** The URL of the IFrame API script. */
  apiUrl: string;
  /** The origin of the player page, by which YouTube identifies the app. */
  origin: string;
};

export type PlayerHostHandle = { sendCommand: (command: PlayerCommand) => void };

export type PlayerHostProps = {
  ref: Ref<PlayerHostHandle>;
  html: string;
  origin: string;
  /** Read by screen readers. */
  title: string;
  onMessage: (json: string) => void;
  /** Called when the system ends the process that renders the page. */
  onTerminate: () => void;
};

/** What displays the player page, and where that page gets the IFrame API. */
export type PlayerPlatform = {
  Host: ComponentType<PlayerHostProps>;
  resolveSource: (videoId: string) => Promise<PlayerSource>;
};
