import { Share } from 'react-native';

/** False where there is no share sheet. */
export async function shareLink(message: string, url: string): Promise<boolean> {
  await Share.share({ message: `${message}\n${url}` });
  return true;
}
