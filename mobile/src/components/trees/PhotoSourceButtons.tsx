import { useMutation } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from '../../lib/errors';
import { preparePhoto } from '../../lib/photos/preparePhoto';
import { showErrorToast } from '../../lib/toast';
import { Button } from '../base/Button';
import { Row } from '../base/Layout';
import { CameraModal } from './CameraModal';

/** Camera and library buttons. `onPhoto` receives the URI of a resized JPEG without metadata. */
export function PhotoSourceButtons({ onPhoto }: { onPhoto: (uri: string) => void }) {
  const { t } = useTranslation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const preparation = useMutation({ mutationFn: preparePhoto, onSuccess: (uri) => onPhoto(uri) });

  async function openCamera() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    if (granted) setIsCameraOpen(true);
    else showErrorToast(new Failure('camera_unavailable'));
  }

  async function openLibrary() {
    try {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      if (assets?.[0]) preparation.mutate(assets[0].uri);
    } catch {
      showErrorToast(new Failure('photo_unreadable'));
    }
  }

  return (
    <Row wraps>
      <Button
        shape="pill"
        variant="secondary"
        icon="camera-outline"
        label={t('tree.camera')}
        isBusy={preparation.isPending}
        onPress={openCamera}
      />
      <Button
        shape="pill"
        variant="secondary"
        icon="image-outline"
        label={t('tree.library')}
        isBusy={preparation.isPending}
        onPress={openLibrary}
      />
      {isCameraOpen && (
        <CameraModal onCapture={preparation.mutate} onClose={() => setIsCameraOpen(false)} />
      )}
    </Row>
  );
}
