import type { Tree } from '@frutear/core/trees';
import { useTranslation } from 'react-i18next';
import { usePhotoUpload } from '../../hooks/trees/usePhotoUpload';
import { setPendingPhoto, usePendingPhotoStore } from '../../stores/pendingPhotos';
import { Button } from '../base/Button';
import { Callout } from '../base/Callout';
import { Column, Row } from '../base/Layout';
import { Field } from '../base/TextField';
import { Photo } from './Photo';
import { PhotoSourceButtons } from './PhotoSourceButtons';

/** The tree's photo. Without one, its author sees the upload's state or buttons to add one. */
export function TreePhotoSection({ tree }: { tree: Tree }) {
  const { t } = useTranslation();
  const pendingUri = usePendingPhotoStore((photos) => photos[tree.id]);
  const { isUploading, uploadPhoto } = usePhotoUpload();

  if (tree.photoUrl) return <Photo uri={tree.photoUrl} />;
  if (!tree.mine) return null;
  if (!pendingUri) {
    return (
      <Field label={t('tree.addPhoto')}>
        <PhotoSourceButtons onPhoto={(uri) => uploadPhoto(tree.id, uri)} />
      </Field>
    );
  }
  if (isUploading) return <Callout icon="cloud-upload-outline" message={t('tree.uploading')} />;
  return (
    <Column>
      <Callout tone="error" message={t('tree.uploadFailed')} />
      <Row wraps>
        <Button
          shape="pill"
          icon="refresh"
          label={t('tree.retryUpload')}
          onPress={() => uploadPhoto(tree.id, pendingUri)}
        />
        <Button
          shape="pill"
          variant="text"
          label={t('tree.removePhoto')}
          onPress={() => setPendingPhoto(tree.id, undefined)}
        />
      </Row>
    </Column>
  );
}
