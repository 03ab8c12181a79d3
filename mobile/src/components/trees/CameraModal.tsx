import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from '../../lib/errors';
import { showErrorToast } from '../../lib/toast';
import { Button } from '../base/Button';
import { ModalScreen } from '../base/ModalScreen';
import { Footer } from '../base/Screen';

export function CameraModal({
  onCapture,
  onClose,
}: {
  onCapture: (uri: string) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  function handleCameraError() {
    onClose();
    showErrorToast(new Failure('camera_unavailable'));
  }

  const captureMutation = useMutation({
    mutationFn: async () => cameraRef.current?.takePictureAsync(),
    meta: { hasOwnErrorDisplay: true },
    onError: handleCameraError,
    onSuccess(picture) {
      onClose();
      if (picture) onCapture(picture.uri);
    },
  });

  return (
    <ModalScreen title={t('tree.camera')} onClose={onClose}>
      <CameraView
        ref={cameraRef}
        facing="back"
        style={{ flex: 1 }}
        onCameraReady={() => setIsReady(true)}
        onMountError={handleCameraError}
      />
      <Footer>
        <Button
          icon="camera"
          label={t('tree.takePhoto')}
          isDisabled={!isReady}
          isBusy={captureMutation.isPending}
          onPress={captureMutation.mutate}
        />
      </Footer>
    </ModalScreen>
  );
}
