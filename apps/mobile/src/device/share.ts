import { Share } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import FileShare from 'react-native-share';
import type { Download } from '../api/client';

const EXPORTS_FOLDER = `${Dirs.CacheDir}/exports`;

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

const asBase64 = (content: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });

/** A shared file has to outlive the share sheet, since the receiving app reads it later. */
export async function eraseSharedFiles(): Promise<void> {
  if (await FileSystem.exists(EXPORTS_FOLDER)) {
    await FileSystem.unlink(EXPORTS_FOLDER);
  }
}

/** Opens the share sheet, from which the file can be sent or saved. */
export async function shareFile({ name, type, content }: Download): Promise<void> {
  await eraseSharedFiles();
  await FileSystem.mkdir(EXPORTS_FOLDER);
  const path = `${EXPORTS_FOLDER}/${name}`;
  await FileSystem.writeFile(path, await asBase64(content), 'base64');
  await FileShare.open({ url: `file://${path}`, type, failOnCancel: false });
}
