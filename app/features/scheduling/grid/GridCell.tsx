import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../components';
import { TINT_CLASSES } from '../../../theme';
import { GridCaption, GridText } from './GridText';
import type { ShiftStyle } from './shiftStyles';

interface GridCellProps {
  /** What a screen reader announces. */
  label: string;
  shiftStyle?: ShiftStyle;
  isOnLeave: boolean;
  /** Outlines a shift that a preview adds. */
  isProposed: boolean;
  onPress?: () => void;
}

const CELL_CLASSES = 'min-h-[50px] flex-1 p-px';

function getFaceClasses({ shiftStyle, isOnLeave, isProposed, onPress }: GridCellProps): string {
  if (shiftStyle) {
    const tint = TINT_CLASSES[isOnLeave ? 'red' : shiftStyle.tone];
    return clsx(tint, 'border-solid', isProposed ? 'border-blue' : 'border-transparent');
  }
  if (isOnLeave) return 'border-solid border-transparent bg-grey-tint';
  return clsx(
    'bg-transparent',
    onPress ? 'border-dashed border-muted/50' : 'border-solid border-border',
  );
}

function CellContent({ shiftStyle, isOnLeave, onPress }: GridCellProps) {
  if (shiftStyle) {
    const color = isOnLeave ? 'red' : shiftStyle.tone;
    return (
      <>
        <GridText variant="label" weight="bold" color={color}>
          {isOnLeave ? `${shiftStyle.code}!` : shiftStyle.code}
        </GridText>
        <GridCaption color={color}>{isOnLeave ? 'Cover' : shiftStyle.shortHours}</GridCaption>
      </>
    );
  }
  if (isOnLeave) return <GridCaption color="grey">Leave</GridCaption>;
  return onPress ? <Icon name="add" size={14} color="muted" /> : null;
}

/** One member's day: a shift, leave, a shift that needs cover, or nothing. */
export function GridCell(props: GridCellProps) {
  const { label, onPress } = props;
  const face = (
    <View
      className={clsx('grow items-center justify-center rounded-lg border', getFaceClasses(props))}
    >
      <CellContent {...props} />
    </View>
  );
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} className={CELL_CLASSES}>
        {face}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`${CELL_CLASSES} active:opacity-60`}
    >
      {face}
    </Pressable>
  );
}
