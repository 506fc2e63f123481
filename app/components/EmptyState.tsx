import type { Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** A card that says why there is nothing to show and what to do next. */
export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <Card className="items-center gap-1 py-6">
      <IconCircle icon={icon} tone={tone} size={64} />
      <Text variant="section" className="mt-2 text-center">
        {title}
      </Text>
      <Text variant="label" weight="regular" color="muted" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} isCompact className="mt-2" />}
    </Card>
  );
}
