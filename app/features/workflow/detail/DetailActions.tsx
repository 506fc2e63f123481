import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { RequestOperation } from '../../../api/schema';
import { Button, Text } from '../../../components';
import { useApi, useIsOffline, useMember } from '../../../hooks';
import { getEditParams } from '../form/storedRequestParams';
import type { KindDetailProps } from '../kindDefinition';
import { KINDS } from '../kinds';
import { useRequestAction } from '../useRequestAction';
import type { CommentAction } from './CommentSheet';

const FOOTER_OPERATIONS: RequestOperation[] = ['decide', 'withdraw', 'edit', 'cancel'];

/** Whether `DetailActions` has any button to show. */
export function hasActions({ request, detail }: KindDetailProps): boolean {
  return (
    detail.allowed_operations.some((operation) => FOOTER_OPERATIONS.includes(operation)) ||
    Boolean(KINDS[request.kind].actions?.hasActions(detail))
  );
}

interface DetailActionsProps extends KindDetailProps {
  onAskComment: (action: CommentAction) => void;
}

/** The footer of Request Detail: the operations that the server allows this member. */
export function DetailActions({ request, detail, onAskComment }: DetailActionsProps) {
  const api = useApi();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { id: memberId } = useMember();
  const { id, step, revision } = request;
  const { actions } = KINDS[request.kind];
  const isAllowed = (operation: RequestOperation) => detail.allowed_operations.includes(operation);
  const isOvertime = request.kind === 'overtime';
  const isOffer = KINDS[request.kind].isOfferTo?.(detail, memberId) ?? false;

  const approve = useRequestAction({
    request: () =>
      api.post('/requests/{id}/actions', {
        path: { id },
        body: { action: 'approve', step, revision },
      }),
    successMessage: isOffer ? 'Offer accepted' : 'Request approved',
  });
  const withdraw = useRequestAction({
    request: () => api.post('/requests/{id}/withdraw', { path: { id } }),
    confirmation: {
      title: 'Withdraw this request?',
      message: 'It will no longer wait for approval, and it can’t be reopened.',
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep request',
      isDestructive: true,
    },
    successMessage: 'Request withdrawn',
  });
  const isDisabled = isOffline || approve.isPending || withdraw.isPending;

  return (
    <>
      {isAllowed('decide') && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={isOffer ? 'Decline' : 'Reject'}
            variant="danger"
            className="grow"
            isDisabled={isDisabled}
            onPress={() => onAskComment(isOffer ? 'decline' : 'reject')}
          />
          {!isOffer && (
            <Button
              label="Return"
              variant="secondary"
              className="grow"
              isDisabled={isDisabled}
              onPress={() => onAskComment('return')}
            />
          )}
          <Button
            label={isOffer ? 'Accept' : 'Approve'}
            className="grow-[4]"
            isLoading={approve.isPending}
            isDisabled={isOffline}
            onPress={() => approve.run()}
          />
        </View>
      )}
      {isAllowed('edit') && (
        <Button
          label={request.state === 'draft' ? 'Edit draft' : 'Edit and resubmit'}
          onPress={() => navigation.navigate('RequestForm', getEditParams(request))}
        />
      )}
      {isAllowed('withdraw') && (
        <Button
          label="Withdraw"
          variant="secondary"
          isLoading={withdraw.isPending}
          isDisabled={isOffline}
          onPress={() => withdraw.run()}
        />
      )}
      {isAllowed('cancel') && (
        <Button
          label={isOvertime ? 'Cancel overtime' : 'Cancel leave'}
          variant="danger"
          isDisabled={isDisabled}
          onPress={() => onAskComment(isOvertime ? 'cancelOvertime' : 'cancelLeave')}
        />
      )}
      {actions?.hasActions(detail) && <actions.Buttons request={request} detail={detail} />}
      {isOffline && !isAllowed('edit') && (
        <Text variant="secondary" className="text-center">
          Reconnect to act on this request.
        </Text>
      )}
    </>
  );
}
