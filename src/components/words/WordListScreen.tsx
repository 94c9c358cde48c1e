import { Screen } from '@/src/components/ui';

export function WordListScreen() {
  return <Screen>{null}</Screen>;
}
