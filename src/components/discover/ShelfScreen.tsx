import { Screen } from '@/src/components/ui';

export function ShelfScreen() {
  return <Screen>{null}</Screen>;
}
