import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { JoinedText } from './JoinedText';

export interface TimelineItem {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** Shown under the subtitle, for example a note or badges. */
  detail?: ReactNode;
}

/** Events in order, joined by a line. */
export function Timeline({ items }: { items: TimelineItem[] }) {
  return (
    <View>
      {items.map((item, index) => {
        const isLast = index === items.length - 1;
        return (
          <View key={item.id} className="flex-row gap-3">
            <View className="items-center">
              <IconCircle icon={item.icon} tone={item.tone} size={30} />
              {!isLast && <View className="w-0.5 flex-1 bg-border" />}
            </View>
            <View className={isLast ? 'flex-1' : 'flex-1 pb-3'}>
              <JoinedText weight="semibold">{item.title}</JoinedText>
              {item.subtitle ? <JoinedText variant="secondary">{item.subtitle}</JoinedText> : null}
              {item.detail}
            </View>
          </View>
        );
      })}
    </View>
  );
}
