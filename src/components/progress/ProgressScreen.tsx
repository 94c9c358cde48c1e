import { Screen } from '@/src/components/ui';

export function ProgressScreen() {
  return <Screen>{null}</Screen>;
}
