import common from './common.json';
import discover from './discover.json';
import errors from './errors.json';
import grammar from './grammar.json';
import knownWords from './knownWords.json';
import onboarding from './onboarding.json';
import paywall from './paywall.json';
import player from './player.json';
import progress from './progress.json';
import reminders from './reminders.json';
import review from './review.json';
import settings from './settings.json';
import wordSheet from './wordSheet.json';
import words from './words.json';

export const en = {
  common,
  discover,
  errors,
  grammar,
  knownWords,
  onboarding,
  paywall,
  player,
  progress,
  reminders,
  review,
  settings,
  wordSheet,
  words,
};
