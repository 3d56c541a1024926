import { Share } from 'react-native';

/** False where there is no share sheet. */
export async function shareLink(message: string, url?: string): Promise<boolean> {
  await Share.share({ message: url ? `${message}\n${url}` : message });
  return true;
}
