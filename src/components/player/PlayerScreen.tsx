import { Screen } from '@/src/components/ui';

export function PlayerScreen() {
  return <Screen>{null}</Screen>;
}
