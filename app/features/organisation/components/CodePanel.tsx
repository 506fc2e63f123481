import { View } from 'react-native';

import { Button, showErrorToast, showToast, Text } from '../../../components';
import { useFormat, useServices } from '../../../hooks';

interface CodePanelProps {
  code: string;
  expiresAt: string;
  /** The text that the share sheet sends. It includes the code. */
  shareMessage: string;
}

/** A single-use code, large enough to read out, with its expiry and a share button. */
export function CodePanel({ code, expiresAt, shareMessage }: CodePanelProps) {
  const { share, clipboard } = useServices();
  const { formatDateTime } = useFormat();

  function handleShare() {
    share.shareText(shareMessage).catch(() => showErrorToast('Sharing didn’t open. Try again.'));
  }

  function handleCopy() {
    clipboard.copyText(code).then(
      () => showToast('Code copied'),
      () => showErrorToast('The code wasn’t copied. Try again.'),
    );
  }

  return (
    <View className="gap-3 self-stretch">
      <View className="items-center gap-1 rounded-card bg-raised px-3 py-5">
        <Text
          variant="hero"
          selectable
          adjustsFontSizeToFit
          numberOfLines={1}
          aria-label={[...code].join(' ')}
          style={{ letterSpacing: 4 }}
        >
          {code}
        </Text>
        <Text variant="secondary" className="text-center">
          {`Works once, until ${formatDateTime(expiresAt)}`}
        </Text>
        <Button
          label="Copy code"
          icon="copy-outline"
          variant="text"
          isCompact
          className="-mb-3"
          onPress={handleCopy}
        />
      </View>
      <Button label="Share code" icon="share-outline" onPress={handleShare} />
    </View>
  );
}
