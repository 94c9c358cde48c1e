import { Screen } from '@/src/components/ui';

export function HistoryScreen() {
  return <Screen>{null}</Screen>;
}
