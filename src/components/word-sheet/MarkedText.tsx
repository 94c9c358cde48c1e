import { Text } from 'react-native';

import { AppText, type AppTextProps } from '@/src/components/ui';
import { useTheme } from '@/src/theme';

type Props = Omit<AppTextProps, 'children'> & { text: string; start: number; end: number };

/** Text whose UTF-16 range from `start` to `end` is tinted. */
export function MarkedText({ text, start, end, ...textProps }: Props) {
  const { colors } = useTheme();
  return (
    <AppText {...textProps}>
      {text.slice(0, start)}
      <Text style={{ backgroundColor: colors.accentSurface, color: colors.text, borderRadius: 4 }}>
        {text.slice(start, end)}
      </Text>
      {text.slice(end)}
    </AppText>
  );
}
