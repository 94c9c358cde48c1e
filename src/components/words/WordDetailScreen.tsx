import { Screen } from '@/src/components/ui';

export function WordDetailScreen() {
  return <Screen>{null}</Screen>;
}
