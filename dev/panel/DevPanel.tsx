import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Portal } from '../../app/api/schema';
import {
  Button,
  Field,
  IconButton,
  SegmentedControl,
  Sheet,
  SwitchField,
} from '../../app/components';
import { useRuntime } from '../../app/hooks';
import type { LocationAccess, PermissionStatus } from '../../app/services/location';
import { applyOffset, type Coordinates } from '../../app/utils/geo';
import { DEFAULT_POSITION, type FakeLocation } from '../services/location';
import type { FakeNetwork } from '../services/network';
import type { FakePush } from '../services/push';
import { ReceivedPushes } from './ReceivedPushes';
import { useRoutePlayback } from './useRoutePlayback';

const PERMISSION_OPTIONS: { value: PermissionStatus; label: string }[] = [
  { value: 'requestable', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'blocked', label: 'Denied' },
];

const PUSH_POLL_INTERVAL_MS = 3_000;

interface DevPanelProps {
  location: FakeLocation;
  network: FakeNetwork;
  push: FakePush;
}

/** Controls the stand-ins: position, route playback, permissions, connectivity and pushes. */
export function DevPanel({ location, network, push }: DevPanelProps) {
  const { duty, queryClient } = useRuntime();
  const { isOnline } = useStore(network.store);
  const { isPlaying, togglePlayback } = useRoutePlayback(location);
  const [isOpen, setIsOpen] = useState(false);
  const [access, setAccess] = useState<LocationAccess>();

  useEffect(() => {
    if (!isOnline) return;
    const timer = setInterval(
      () => push.fetchNotifications().catch(() => undefined),
      PUSH_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isOnline, push]);

  async function openPanel() {
    setAccess(await location.getAccess());
    setIsOpen(true);
  }

  async function changeAccess(changes: Partial<LocationAccess>) {
    location.setAccess(changes);
    setAccess(await location.getAccess());
    await duty.synchronise();
  }

  /** The site of today's shift, or else the first site. */
  function findSitePosition(): Coordinates {
    const portal = queryClient.getQueryData<Portal>(['portal']);
    const site =
      portal?.sites.find(({ id }) => id === portal.today.shift?.site_id) ?? portal?.sites[0];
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
          onPress={openPanel}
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
        {access && (
          <>
            <SwitchField
              label="Location services"
              value={access.isServiceEnabled}
              onChange={(isServiceEnabled) => changeAccess({ isServiceEnabled })}
            />
            <SwitchField
              label="Precise location"
              value={access.isPrecise}
              onChange={(isPrecise) => changeAccess({ isPrecise })}
            />
            <Field label="Location while using the app">
              <SegmentedControl
                options={PERMISSION_OPTIONS}
                value={access.foreground}
                onChange={(foreground) => changeAccess({ foreground })}
              />
            </Field>
            <Field label="Location all the time">
              <SegmentedControl
                options={PERMISSION_OPTIONS}
                value={access.background}
                onChange={(background) => changeAccess({ background })}
              />
            </Field>
          </>
        )}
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
