// What a history row adds to its sentence: the router's explanation and the hand-over note.
import type { Assignment } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { RADIUS, SPACE } from '../../theme';
import { Text, YStack } from '../ui';
import { explanationText } from './assignmentSentence';

export function MoveDetails({ assignment }: { assignment: Assignment }): ReactNode {
  const explanation = explanationText(assignment);
  return (
    <>
      {explanation ? (
        <Text variant="small" color="muted">
          {explanation}
        </Text>
      ) : null}
      {assignment.note ? (
        <YStack
          alignSelf="flex-start"
          maxWidth="100%"
          marginVertical={SPACE.hair}
          paddingHorizontal={SPACE.small}
          paddingVertical={SPACE.snug}
          borderRadius={RADIUS.small}
          backgroundColor="note"
        >
          <Text variant="small" selectable>
            {assignment.note}
          </Text>
        </YStack>
      ) : null}
    </>
  );
}
