import type { Download } from '../api/client';
import { i18n } from '../locales';
import { showToast } from '../stores/toast';

export async function shareText(text: string): Promise<void> {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(text);
    showToast(i18n.t('copied'));
    return;
  }
  await navigator.share({ text }).catch((error: unknown) => {
    const cancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!cancelled) {
      throw error;
    }
  });
}

/** A download belongs to the person, so the app keeps no file of its own. */
export async function eraseSharedFiles(): Promise<void> {}

export async function shareFile({ name, content }: Download): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
