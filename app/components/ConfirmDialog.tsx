import { createContext, useCallback, useContext, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type Question = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks a question and resolves to true if the user confirms. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider');
  return confirm;
}

/** Shows the dialog of `useConfirm`. */
export function ConfirmProvider({ children }: PropsWithChildren) {
  const [question, setQuestion] = useState<Question>();
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setQuestion({ ...options, resolve })),
    [],
  );

  function handleAnswer(isConfirmed: boolean) {
    setQuestion(undefined);
    question?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Dialog title={question.title} onClose={() => handleAnswer(false)}>
          <Text color="muted">{question.message}</Text>
          <View className="mt-3 gap-2">
            <Button
              label={question.confirmLabel}
              variant={question.isDestructive ? 'danger' : 'primary'}
              onPress={() => handleAnswer(true)}
            />
            <Button
              label={question.cancelLabel ?? 'Cancel'}
              variant="secondary"
              onPress={() => handleAnswer(false)}
            />
          </View>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
