import { TREE_SETTINGS, type TreeSetting } from '@frutear/core/trees';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button';
import { Callout } from '../../components/base/Callout';
import { LinkRow } from '../../components/base/ListRow';
import { ModalScreen } from '../../components/base/ModalScreen';
import { Footer, Screen, ScrollBody } from '../../components/base/Screen';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { FruitIcon } from '../../components/base/SpriteIcons';
import { Field } from '../../components/base/TextField';
import { Typography } from '../../components/base/Typography';
import { PointPicker } from '../../components/map/PointPicker';
import { SpeciesSearchList } from '../../components/species/SpeciesSearchList';
import { Photo } from '../../components/trees/Photo';
import { PhotoSourceButtons } from '../../components/trees/PhotoSourceButtons';
import { useCatalogue } from '../../hooks/species/useCatalogue';
import { useTreeCreation } from '../../hooks/trees/useTreeCreation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ZOOM } from '../../lib/map/viewport';
import type { StackScreenProps } from '../../lib/routes';
import { getWalkerPosition } from '../../stores/walker';

export function MarkTreeScreen({ navigation }: StackScreenProps<'MarkTree'>) {
  const { t } = useTranslation();
  const { getSpeciesName } = useCatalogue();
  const isOnline = useIsOnline();
  const [point, setPoint] = useState(getWalkerPosition);
  const [speciesId, setSpeciesId] = useState<string>();
  const [setting, setSetting] = useState<TreeSetting>('sidewalk');
  const [photoUri, setPhotoUri] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const { saveTree, isSaving } = useTreeCreation(photoUri, (treeId) =>
    navigation.replace('Tree', { treeId }),
  );

  function selectSpecies(selectedId: string) {
    setSpeciesId(selectedId);
    setIsPickerOpen(false);
  }

  function submitTree() {
    if (speciesId) saveTree({ ...point, speciesId, setting });
    else setShowsErrors(true);
  }

  return (
    <Screen title={t('tree.mark')}>
      <PointPicker
        point={point}
        label={t('tree.position')}
        symbol="plus"
        initialZoom={ZOOM.max - 1}
        onChange={setPoint}
        style={{ height: '30%' }}
      />
      <ScrollBody>
        <Typography variant="caption" colour="muted">
          {t('map.pinHint')}
        </Typography>
        <Field
          label={t('tree.fruit')}
          error={showsErrors && !speciesId ? t('tree.fruitRequired') : undefined}
        >
          <LinkRow
            leading={speciesId && <FruitIcon speciesId={speciesId} />}
            title={speciesId ? getSpeciesName(speciesId) : t('tree.chooseFruit')}
            onPress={() => setIsPickerOpen(true)}
          />
        </Field>
        <Field
          label={t('tree.setting')}
          hint={setting === 'private' ? t('tree.privateWarning') : undefined}
        >
          <SegmentedControl
            segmentRole="radio"
            label={t('tree.setting')}
            values={TREE_SETTINGS}
            selected={setting}
            getLabel={(value) => t(`tree.settings.${value}`)}
            onSelect={setSetting}
          />
        </Field>
        <Field label={t('tree.optionalPhoto')}>
          {photoUri ? (
            <>
              <Photo uri={photoUri} />
              <Button
                variant="text"
                label={t('tree.removePhoto')}
                onPress={() => setPhotoUri(undefined)}
              />
            </>
          ) : (
            <PhotoSourceButtons onPhoto={setPhotoUri} />
          )}
        </Field>
      </ScrollBody>
      <Footer>
        {!isOnline && <Callout tone="warning" message={t('errors.offline')} />}
        <Button
          label={t('tree.save')}
          isBusy={isSaving}
          isDisabled={!isOnline}
          onPress={submitTree}
        />
      </Footer>
      {isPickerOpen && (
        <ModalScreen title={t('tree.chooseFruit')} onClose={() => setIsPickerOpen(false)}>
          <SpeciesSearchList onSelect={selectSpecies} />
        </ModalScreen>
      )}
    </Screen>
  );
}
