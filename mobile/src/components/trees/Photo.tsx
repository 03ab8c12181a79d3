import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../styles/theme';

export function Photo({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const { colours, radius } = useTheme();
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={t('tree.photoDescription')}
      contentFit="cover"
      // The disk cache would keep a photo after it is taken down or the user signs out.
      cachePolicy="memory"
      style={{
        width: '100%',
        aspectRatio: 4 / 3,
        backgroundColor: colours.track,
        borderRadius: radius.panel,
      }}
    />
  );
}
