import { Screen } from '@/src/components/ui';

export function DiscoverScreen() {
  return <Screen>{null}</Screen>;
}
