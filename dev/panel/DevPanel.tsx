import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Portal } from '../../app/api/schema';
import { Button, Field, IconButton, Sheet, SwitchField } from '../../app/components';
import { useRuntime } from '../../app/hooks';
import { applyOffset, type Coordinates } from '../../app/utils/geo';
import { DEFAULT_POSITION, type FakeLocation } from '../services/location';
import type { FakeNetwork } from '../services/network';
import type { FakePush } from '../services/push';
import { LocationAccessFields } from './LocationAccessFields';
import { ReceivedPushes } from './ReceivedPushes';
import { usePushPolling } from './usePushPolling';
import { useRoutePlayback } from './useRoutePlayback';

interface DevPanelProps {
  location: FakeLocation;
  network: FakeNetwork;
  push: FakePush;
}

/** Controls the stand-ins: position, route playback, permissions, connectivity and pushes. */
export function DevPanel({ location, network, push }: DevPanelProps) {
  const { queryClient } = useRuntime();
  const { isOnline } = useStore(network.store);
  const { isPlaying, togglePlayback } = useRoutePlayback(location);
  const [isOpen, setIsOpen] = useState(false);
  usePushPolling(push, isOnline);

  /** The site of today's shift, or else the first site. */
  function findSitePosition(): Coordinates {
    const portal = queryClient.getQueryData<Portal>(['portal']);
    const site =
      portal?.sites.find(({ name }) => name === portal.today.shift?.site_name) ?? portal?.sites[0];
    return site ?? DEFAULT_POSITION;
  }

  function renderPositionButton(label: string, offsetM: number | null) {
    function movePhone() {
      setIsOpen(false);
      void location.setPosition(
        offsetM === null ? null : applyOffset(findSitePosition(), { x: offsetM, y: 0 }),
      );
    }
    return (
      <Button label={label} variant="secondary" isCompact className="flex-1" onPress={movePhone} />
    );
  }

  return (
    <>
      <View className="absolute right-0 top-1/3 opacity-80">
        <IconButton
          icon="construct-outline"
          label="Open the dev panel"
          variant="floating"
          onPress={() => setIsOpen(true)}
        />
      </View>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Dev panel">
        <Field label="Position">
          <View className="flex-row gap-2">
            {renderPositionButton('At the site', 30)}
            {renderPositionButton('2 km away', 2_000)}
            {renderPositionButton('No fix', null)}
          </View>
        </Field>
        <Button
          label={isPlaying ? 'Stop the route' : 'Play a 1.3 km route'}
          icon={isPlaying ? 'stop' : 'play'}
          onPress={togglePlayback}
        />
        <SwitchField label="Online" value={isOnline} onChange={network.setOnline} />
        <LocationAccessFields location={location} />
        <ReceivedPushes
          push={push}
          onTap={(notification) => {
            setIsOpen(false);
            push.tapNotification(notification);
          }}
        />
      </Sheet>
    </>
  );
}
