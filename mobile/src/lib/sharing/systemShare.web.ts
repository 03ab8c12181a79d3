import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { showToast } from '../toast';

export async function shareLink(url: string) {
  await setStringAsync(url);
  showToast(t('walk.linkCopied'));
}

export async function exportCalendarFile(content: string) {
  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(content)}`;
  link.download = 'frutear.ics';
  link.click();
}
