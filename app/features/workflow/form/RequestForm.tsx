import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { FormTemplate, Request } from '../../../api/schema';
import { Button, Icon, Screen, SubmitButton, Text } from '../../../components';
import { useApi, useApiAction, useIsOffline, useMember, usePendingUpload } from '../../../hooks';
import { createId } from '../../../utils/createId';
import { DecisionNotice } from '../components/DecisionNotice';
import { describeChain } from '../describeChain';
import type { RequestContent } from '../kindDefinition';
import { KINDS } from '../kinds';
import { DiscardDialog } from './DiscardDialog';
import { RequestFields } from './RequestFields';
import { useContentForm } from './useContentForm';
import { useDiscardGuard } from './useDiscardGuard';
import { useRequestPreview } from './useRequestPreview';

interface RequestFormProps {
  template: FormTemplate;
  initialContent: RequestContent;
  /** The names of the ids in `initialContent`. */
  labels?: Record<string, string>;
  /** The draft or returned request that is being edited. */
  request?: Request;
}

/** The one form of every request kind. It submits, resubmits or saves a draft. */
export function RequestForm({ template, initialContent, labels, request }: RequestFormProps) {
  const api = useApi();
  const navigation = useNavigation();
  const member = useMember();
  const isOffline = useIsOffline();
  const pendingUpload = usePendingUpload();
  // A draft, its submission and every retry share the id, so the request is stored once.
  const [id] = useState(() => request?.id ?? createId());
  const identity = { id, template_id: template.id };
  const isReturned = request?.state === 'returned';
  const { Footer, submitLabel = 'Submit' } = KINDS[template.kind];

  const { form, bindings, wireContent } = useContentForm({
    shape: template,
    initialContent,
    submit: (content) =>
      isReturned
        ? api.post('/requests/{id}/resubmit', { path: { id }, body: content })
        : api.post('/requests', { body: { ...identity, ...content } }),
    successMessage: isReturned ? 'Request resubmitted' : 'Request submitted',
    onSuccess: () => closeForm({ shouldShowDetail: !isReturned }),
  });
  const input = { ...identity, ...wireContent };
  const preview = useRequestPreview(input);
  const guard = useDiscardGuard(form.isDirty || pendingUpload !== undefined);

  function closeForm({ shouldShowDetail = false } = {}) {
    guard.allowLeave();
    if (shouldShowDetail) navigation.dispatch(StackActions.replace('RequestDetail', { id }));
    else navigation.goBack();
  }

  const saveDraft = useApiAction({
    request: () => api.put('/requests/{id}/draft', { path: { id }, body: input }),
    successMessage: 'Draft saved',
    onSuccess: () => closeForm(),
  });
  const deleteDraft = useApiAction({
    request: () => api.delete('/requests/{id}/draft', { path: { id } }),
    confirmation: {
      title: 'Delete this draft?',
      message: 'What you entered will be lost.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    successMessage: 'Draft deleted',
    onSuccess: () => closeForm(),
  });
  const canSaveDraft = !isReturned && !isOffline && !pendingUpload && !form.isSubmitting;

  return (
    <Screen
      title={template.name}
      footer={
        <>
          {Footer && <Footer {...bindings} preview={preview} />}
          {pendingUpload === 'uploading' ? (
            <Button label="Uploading photo" isLoading onPress={form.submit} />
          ) : (
            <SubmitButton form={form} label={isReturned ? 'Resubmit' : submitLabel} />
          )}
        </>
      }
    >
      {request && <DecisionNotice request={request} />}
      <RequestFields shape={template} bindings={{ ...bindings, preview, labels }} />
      {preview && (
        <View className="flex-row gap-2 px-1">
          <Icon name="paper-plane-outline" size={18} color="muted" />
          <Text variant="secondary" className="flex-1">
            {describeChain(preview.chain, member.id)}
          </Text>
        </View>
      )}
      {!isReturned && (
        <View className="flex-row flex-wrap justify-center gap-3">
          <Button
            label="Save draft"
            variant="secondary"
            isCompact
            isLoading={saveDraft.isPending}
            isDisabled={!canSaveDraft}
            onPress={() => saveDraft.run()}
          />
          {request && (
            <Button
              label="Delete draft"
              variant="danger"
              isCompact
              isLoading={deleteDraft.isPending}
              isDisabled={isOffline}
              onPress={() => deleteDraft.run()}
            />
          )}
        </View>
      )}
      <DiscardDialog guard={guard} onSaveDraft={canSaveDraft ? () => saveDraft.run() : undefined} />
    </Screen>
  );
}
