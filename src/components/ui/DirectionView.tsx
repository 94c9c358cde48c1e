import { Platform, View, type ViewProps } from 'react-native';

import type { TextDirection } from '@/src/utils/languages';

type Props = ViewProps & { direction: TextDirection };

/** Lays out its children in `direction`, whatever the direction of its parent. */
export function DirectionView({ direction, style, ...viewProps }: Props) {
  const directionProps = Platform.select({
    web: { dir: direction, style },
    default: { style: [{ direction }, style] },
  });
  return <View {...viewProps} {...directionProps} />;
}
