import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { PickedFile, PrintedPage } from '../types/files';
import { paperSize } from './region';

export async function pickFile(): Promise<PickedFile | undefined> {
  // Android names a CSV by many types, so any file can be chosen and the server judges it.
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return undefined;
  // The copy is measured, since the app that provides a file on Android need not tell its size.
  const copy = new File(asset.uri);
  return { name: asset.name, size: copy.size, bytes: () => copy.bytes() };
}

function emptyCacheFile(name: string): File {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
  return file;
}

export async function shareCsv(name: string, text: string): Promise<void> {
  const file = emptyCacheFile(name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function sharePdf(
  name: string,
  { html, margin, landscape }: PrintedPage,
): Promise<void> {
  const { width, height } = paperSize();
  // iOS takes its margins from here, and Android from the page's own style.
  const { uri } = await printToFileAsync({
    html,
    ...(landscape ? { width: height, height: width } : { width, height }),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  });
  const file = emptyCacheFile(name);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
