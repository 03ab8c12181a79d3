import { offsetPoint } from '@frutear/core/geo';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../mobile/src/components/base/Button';
import { Card } from '../../mobile/src/components/base/Card';
import { Row } from '../../mobile/src/components/base/Layout';
import { SwitchRow } from '../../mobile/src/components/base/SwitchRow';
import { useSessionStore } from '../../mobile/src/stores/session';
import { getWalkerPosition } from '../../mobile/src/stores/walker';
import { useGpsSimulation } from './switchableLocation';

const STEP_M = 25;
const MOVES = [
  { label: 'Move west', icon: 'arrow-left', eastM: -STEP_M, northM: 0 },
  { label: 'Move north', icon: 'arrow-up', eastM: 0, northM: STEP_M },
  { label: 'Move south', icon: 'arrow-down', eastM: 0, northM: -STEP_M },
  { label: 'Move east', icon: 'arrow-right', eastM: STEP_M, northM: 0 },
] as const;

export function GpsPanel() {
  const [isOpen, setIsOpen] = useState(false);
  const { isSimulated, point } = useGpsSimulation();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  if (!isSignedIn) return null;
  return (
    <View style={styles.panel}>
      <Button
        shape="icon"
        variant="floating"
        icon={isOpen ? 'chevron-right' : 'chevron-left'}
        label="Development GPS panel"
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      />
      {isOpen && (
        <Card style={styles.card}>
          <SwitchRow
            title="Simulate GPS"
            description={
              isSimulated
                ? `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`
                : "Using the device's GPS"
            }
            isOn={isSimulated}
            onChange={(isOn) => useGpsSimulation.setState({ isSimulated: isOn })}
          />
          <Row>
            {MOVES.map(({ label, icon, eastM, northM }) => (
              <Button
                key={label}
                shape="icon"
                variant="secondary"
                icon={icon}
                label={label}
                onPress={() =>
                  useGpsSimulation.setState({ point: offsetPoint(point, eastM, northM) })
                }
              />
            ))}
          </Row>
          <Button
            shape="pill"
            variant="secondary"
            label="Use the avatar's position"
            onPress={() => useGpsSimulation.setState({ point: getWalkerPosition() })}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: '30%',
    right: 0,
    alignItems: 'flex-end',
    gap: 4,
    pointerEvents: 'box-none',
  },
  // Fits the screens' side margin, so that it covers no control.
  handle: { width: 16, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  card: { width: 240 },
});
