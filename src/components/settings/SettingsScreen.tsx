import { Screen } from '@/src/components/ui';

export function SettingsScreen() {
  return <Screen>{null}</Screen>;
}
