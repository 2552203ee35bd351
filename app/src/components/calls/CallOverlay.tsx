import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLiveCalls } from '../../hooks/calls/useCalls';
import { useHandset } from '../../hooks/calls/useHandset';
import { useAccount } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';
import { putDown } from '../../services/calls/handset';
import { startRinging } from '../../services/calls/ringer';
import { IncomingCallCard } from './IncomingCallCard';
import { MicrophoneHelp } from './MicrophoneHelp';
import { OwnCall } from './OwnCall';

/** Floats over every screen: this person's call, and the longest-waiting caller. */
export function CallOverlay(): ReactElement {
  const { top } = useSafeAreaInsets();
  const { user } = useAccount();
  const { call, connecting } = useHandset();
  const [ignored, setIgnored] = useState<string[]>([]);
  const live = useLiveCalls();
  const own = call ?? live.find(({ userId }) => userId === user.id);
  const waiting = live.find(
    ({ id, direction, outcome }) =>
      direction === 'in' && outcome === null && id !== own?.id && !ignored.includes(id),
  );
  // Offline, nothing would tell this device that the ringing has stopped.
  const ringing = useOnline() ? waiting : undefined;
  const isFree = !own && !connecting;
  const soundsFor = isFree ? ringing?.id : undefined;

  useEffect(() => (soundsFor ? startRinging() : undefined), [soundsFor]);
  // Signing out must not leave the microphone on.
  useEffect(() => putDown, []);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0 items-center px-4"
      style={{ paddingTop: top + 28 }}
    >
      {own && <OwnCall key={own.id} known={own} />}
      {ringing && (
        <IncomingCallCard
          key={ringing.id}
          call={ringing}
          canAnswer={isFree}
          onIgnore={() => setIgnored([...ignored, ringing.id])}
        />
      )}
      <MicrophoneHelp />
    </View>
  );
}
