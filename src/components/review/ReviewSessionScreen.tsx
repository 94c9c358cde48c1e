import { Screen } from '@/src/components/ui';

export function ReviewSessionScreen() {
  return <Screen>{null}</Screen>;
}
