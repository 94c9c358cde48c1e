import { Screen } from '@/src/components/ui';

export function ReviewScreen() {
  return <Screen>{null}</Screen>;
}
