import { Screen } from '@/src/components/ui';

export function KnownWordsScreen() {
  return <Screen>{null}</Screen>;
}
