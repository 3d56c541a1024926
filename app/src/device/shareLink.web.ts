export async function shareLink(text: string, url?: string): Promise<boolean> {
  if (!('share' in navigator)) return false;
  // It rejects when the user closes the sheet.
  await navigator.share({ text, url }).catch(() => undefined);
  return true;
}
