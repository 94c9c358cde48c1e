import { createInstance } from 'i18next';

import { DAY_MS, MINUTE_MS } from '@/src/utils/clock';

import { createFormatters } from '../formatters';
import { en } from '../locales/en';

const i18n = createInstance();
void i18n.init({ lng: 'en', resources: { en: { translation: en } }, initAsync: false });
const { formatTimeUntil, formatShortDuration } = createFormatters(i18n.t, 'en');

test.each([
  [5000, 'in 1 minute'],
  [10 * MINUTE_MS, 'in 10 minutes'],
  [59.6 * MINUTE_MS, 'in 1 hour'],
  [DAY_MS - MINUTE_MS, 'in 1 day'],
  [45 * DAY_MS, 'in 45 days'],
  [90 * DAY_MS, 'in 3 months'],
  [36_500 * DAY_MS, 'in 100 years'],
])('%d ms from now reads "%s"', (durationMs, expected) => {
  expect(formatTimeUntil(durationMs)).toBe(expected);
});

test('a short duration uses the abbreviated unit', () => {
  expect(formatShortDuration(4 * DAY_MS)).toBe('4 d');
});
