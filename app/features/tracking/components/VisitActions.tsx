import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { Visit } from '../../../api/schema';
import { Button, Text } from '../../../components';
import { SaveStopButton } from '../../sales/components/SaveStopButton';
import { VisitNoteSheet } from '../../sales/components/VisitNoteSheet';

/** A visit's note and buttons, under its timeline entry. Only its own member can change it. */
export function VisitActions({ visit, isOwn }: { visit: Visit; isOwn: boolean }) {
  const navigation = useNavigation();
  const [isEditingNote, setIsEditingNote] = useState(false);
  const { type, note, customer_id, lat, lng } = visit;

  return (
    <>
      {note ? <Text variant="secondary">“{note}”</Text> : null}
      <View className="-ml-1 flex-row flex-wrap gap-x-3">
        {isOwn && type === 'customer' && (
          <>
            <Button
              label={note ? 'Edit note' : 'Add a note'}
              variant="text"
              isCompact
              onPress={() => setIsEditingNote(true)}
            />
            <VisitNoteSheet
              visit={visit}
              isOpen={isEditingNote}
              onClose={() => setIsEditingNote(false)}
            />
          </>
        )}
        {customer_id && (
          <Button
            label="Open customer"
            variant="text"
            isCompact
            onPress={() => navigation.navigate('Customer', { id: customer_id })}
          />
        )}
        {isOwn && type === 'stop' && lat !== undefined && lng !== undefined && (
          <SaveStopButton position={{ lat, lng }} />
        )}
      </View>
    </>
  );
}
