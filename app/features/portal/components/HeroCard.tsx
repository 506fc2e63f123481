import Ionicons from '@expo/vector-icons/Ionicons';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { ClockType } from '../../../api/schema';
import { Icon, Text, type IconName } from '../../../components';
import { FILLS, GRADIENTS } from '../../../theme';
import { CLOCK_TYPES } from '../../attendance/clockTypes';

/** A status on a `HeroCard`. */
export function HeroPill({ label, icon }: { label: string; icon?: IconName }) {
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-black/20 px-2.5 py-1">
      {icon && <Icon name={icon} size={12} color="white" />}
      <Text variant="badge" color="white">
        {label}
      </Text>
    </View>
  );
}

/** White in both schemes, so its text takes the light scheme's colour. */
function ClockButton({ type }: { type: ClockType }) {
  const navigation = useNavigation();
  const { actionLabel, icon } = CLOCK_TYPES[type];
  const color = type === 'in' ? FILLS.blue : FILLS.green;
  return (
    <Pressable
      role="button"
      aria-label={actionLabel}
      onPress={() => navigation.navigate('Clock', { type })}
      className="min-h-[52px] flex-1 flex-row items-center justify-center gap-2 rounded-control bg-white px-2 active:opacity-80"
    >
      <Ionicons name={icon} size={20} color={color} aria-hidden />
      <Text variant="section" className="shrink" style={{ color }}>
        {actionLabel}
      </Text>
    </Pressable>
  );
}

interface HeroCardProps extends PropsWithChildren {
  gradient: keyof typeof GRADIENTS;
  caption: string;
  pill?: ReactNode;
  clockTypes: ClockType[];
}

/** The coloured card at the top of the Portal, with a button for each of `clockTypes`. */
export function HeroCard({ gradient, caption, pill, clockTypes, children }: HeroCardProps) {
  return (
    <View className="gap-1 overflow-hidden rounded-hero p-[18px]">
      <LinearGradient
        colors={GRADIENTS[gradient]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text color="white">{caption}</Text>
        {pill}
      </View>
      {children}
      <View className="mt-3 flex-row gap-2">
        {clockTypes.map((type) => (
          <ClockButton key={type} type={type} />
        ))}
      </View>
    </View>
  );
}
