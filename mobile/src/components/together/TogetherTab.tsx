import { meetingPoint } from '@frutear/core/walkRules';
import type { Walk } from '@frutear/core/walks';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useWalkState } from '../../hooks/walks/useWalk';
import { ZOOM } from '../../lib/map/viewport';
import { useLastFixStore } from '../../stores/lastFix';
import { useSharingStore } from '../../stores/sharing';
import { space } from '../../styles/tokens/spacing';
import { Button } from '../base/Button';
import { Footer } from '../base/Screen';
import { InterpolatedWalker } from '../map/InterpolatedWalker';
import { type MapHandle, MARKER_Z_INDEX } from '../map/mapContract';
import { MapOverlay } from '../map/MapOverlay';
import { RouteMap } from '../walks/RouteMap';
import { CompanionLayer } from './CompanionLayer';
import { NextStop } from './NextStop';
import { SharingSwitch } from './SharingSwitch';

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function TogetherTab({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const mapRef = useRef<MapHandle>(null);
  const { avatar } = useCurrentUser();
  const state = useWalkState(walk);
  const isSharing = useSharingStore((store) => store.walkId === walk.id);
  const position = useLastFixStore((store) => (isSharing ? store.fix : null));

  // The camera is fitted to the first fix only, so that later fixes do not undo the user's panning.
  const hasPosition = position !== null;
  const fitPoints = useMemo(() => {
    const { fix } = useLastFixStore.getState();
    return hasPosition && fix ? [...walk.path, fix] : walk.path;
  }, [walk.path, hasPosition]);

  return (
    <>
      {isSharing && isFocused && <WakeLock />}
      <View style={styles.mapArea}>
        <RouteMap
          ref={mapRef}
          meet={meetingPoint(walk)}
          stops={walk.stops}
          path={walk.path}
          fitPoints={fitPoints}
          onStopPress={(treeId) => navigation.navigate('Tree', { treeId })}
        >
          <CompanionLayer walk={walk} />
          {position && (
            <InterpolatedWalker
              point={position}
              avatar={avatar}
              label={t('together.you')}
              showsLabel
              zIndex={MARKER_Z_INDEX.walker}
            />
          )}
        </RouteMap>
        {position && (
          <MapOverlay edge="bottom">
            <Button
              shape="icon"
              variant="floating"
              icon="crosshairs-gps"
              label={t('together.centerOnMe')}
              onPress={() => mapRef.current?.moveCamera({ center: position, zoom: ZOOM.street })}
              style={styles.centerButton}
            />
          </MapOverlay>
        )}
      </View>
      <Footer>
        <SharingSwitch walk={walk} />
        {state === 'live' && <NextStop walk={walk} position={position} />}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  mapArea: { flex: 1, marginTop: space.sm },
  centerButton: { alignSelf: 'flex-end' },
});
