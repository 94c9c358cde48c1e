const DARK_TEXT = '#000000';
const LIGHT_TEXT = '#FFFFFF';

function parseChannels(color: string): [number, number, number] {
  const value = Number.parseInt(color.slice(1, 7), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

function formatChannel(channel: number): string {
  return Math.round(channel).toString(16).padStart(2, '0').toUpperCase();
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the WCAG contrast ratio, from 1 to 21, of two `#RRGGBB` colours. */
export function getContrastRatio(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns black or white; the better of the two reaches 4.5:1 on any `background`. */
export function getReadableTextColor(background: string): string {
  return getContrastRatio(background, DARK_TEXT) >= getContrastRatio(background, LIGHT_TEXT)
    ? DARK_TEXT
    : LIGHT_TEXT;
}

/** Returns the opaque colour of `foreground` drawn over `background` at `opacity` (0 to 1). */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const foregroundChannels = parseChannels(foreground);
  const backgroundChannels = parseChannels(background);
  const channels = ([0, 1, 2] as const).map(
    (index) => foregroundChannels[index] * opacity + backgroundChannels[index] * (1 - opacity),
  );
  return `#${channels.map(formatChannel).join('')}`;
}
