import { clsx } from 'clsx';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { Opportunity, OpportunityPatch, OpportunityStage } from '../../../api/schema';
import { Button, Text } from '../../../components';
import { useApi, useApiAction, useIsOffline } from '../../../hooks';
import { OPPORTUNITY_STAGES } from '../../../theme';
import { OPEN_STAGES } from '../stages';
import { NoteSheet } from './NoteSheet';

const STEPS: OpportunityStage[] = [...OPEN_STAGES, 'won'];

/** Moves an opportunity to any stage. Losing it asks for the reason. */
export function StageStepper({ opportunity: { id, stage } }: { opportunity: Opportunity }) {
  const api = useApi();
  const isOffline = useIsOffline();
  const [isAskingReason, setIsAskingReason] = useState(false);
  const updateOpportunity = (body: OpportunityPatch) =>
    api.patch('/opportunities/{id}', { path: { id }, body });
  const changeStage = useApiAction({ request: updateOpportunity, successMessage: 'Stage changed' });

  return (
    <View>
      <View role="radiogroup" aria-label="Stage" className="flex-row gap-1">
        {STEPS.map((step, index) => (
          <Pressable
            key={step}
            role="radio"
            aria-checked={step === stage}
            disabled={isOffline || changeStage.isPending}
            onPress={() => step !== stage && changeStage.run({ stage: step })}
            className="min-h-11 flex-1 justify-center gap-1.5 active:opacity-60"
          >
            <View
              className={clsx(
                'h-2 rounded-full',
                index <= STEPS.indexOf(stage) ? 'bg-primary' : 'bg-border',
              )}
            />
            <Text
              variant="badge"
              color={step === stage ? 'blue' : 'muted'}
              numberOfLines={1}
              className="text-center"
            >
              {OPPORTUNITY_STAGES[step].label}
            </Text>
          </Pressable>
        ))}
      </View>
      <View className="-mb-2 -mr-1 min-h-11 flex-row items-center">
        <Text variant="secondary" className="flex-1">
          {stage === 'lost' ? 'Tap a stage to reopen it.' : 'Tap a stage to move it.'}
        </Text>
        {stage !== 'lost' && (
          <Button
            label="Mark as lost"
            variant="text"
            isCompact
            onPress={() => setIsAskingReason(true)}
          />
        )}
      </View>
      <NoteSheet
        title="Mark as lost?"
        label="Why was it lost?"
        hint="You can reopen it later."
        buttonLabel="Mark as lost"
        successMessage="Marked as lost"
        isOpen={isAskingReason}
        onClose={() => setIsAskingReason(false)}
        submit={(lost_reason) => updateOpportunity({ stage: 'lost', lost_reason })}
      />
    </View>
  );
}
