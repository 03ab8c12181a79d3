import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export async function shareLink(url: string) {
  await Share.share({ message: url });
}

export async function exportCalendarFile(content: string) {
  const file = new File(Paths.cache, 'frutear.ics');
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
}
