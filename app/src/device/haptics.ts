import { selectionAsync } from 'expo-haptics';

export function tick(): void {
  selectionAsync().catch(() => undefined);
}
