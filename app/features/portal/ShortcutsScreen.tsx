import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import {
  Button,
  Icon,
  ListRow,
  ListSkeleton,
  QueryScreen,
  Screen,
  showErrorToast,
  SubmitButton,
  Text,
} from '../../components';
import { useApi, useApiForm, useMember } from '../../hooks';
import { getCatalogue, getShortcuts, MAX_SHORTCUT_COUNT } from './catalogue';
import { RowSection } from './components/RowSection';
import { usePortal } from './queries';

const TITLE = 'Portal shortcuts';

/** The 1-based position of a chosen shortcut, or an empty circle for an `index` of -1. */
function PositionMark({ index }: { index: number }) {
  if (index < 0) return <Icon name="ellipse-outline" size={28} color="muted" />;
  return (
    <View className="h-7 w-7 items-center justify-center rounded-full bg-primary">
      <Text variant="badge" color="white" maxFontSizeMultiplier={1.3} isTabular>
        {index + 1}
      </Text>
    </View>
  );
}

function ShortcutForm({ savedKeys }: { savedKeys: string[] }) {
  const api = useApi();
  const navigation = useNavigation();
  const member = useMember();
  const form = useApiForm({
    initialValues: { shortcut_keys: getShortcuts(member, savedKeys).map(({ screen }) => screen) },
    submit: (body) => api.patch('/me', { body }),
    successMessage: 'Shortcuts saved',
    onSuccess: () => navigation.goBack(),
  });
  const { value: keys, onChange: setKeys, error } = form.bindField('shortcut_keys');

  function toggleKey(key: (typeof keys)[number]) {
    if (keys.includes(key)) setKeys(keys.filter((other) => other !== key));
    else if (keys.length < MAX_SHORTCUT_COUNT) setKeys([...keys, key]);
    else showErrorToast(`You can have ${MAX_SHORTCUT_COUNT} shortcuts. Remove one first.`);
  }

  return (
    <Screen
      title={TITLE}
      action={
        keys.length > 0 && (
          <Button label="Clear" variant="text" isCompact onPress={() => setKeys([])} />
        )
      }
      footer={
        <>
          <Text variant="secondary" aria-live="polite" className="text-center">
            {`${keys.length} of ${MAX_SHORTCUT_COUNT} chosen`}
          </Text>
          <SubmitButton
            form={{ ...form, error: form.error ?? error }}
            label={keys.length > 0 ? 'Save shortcuts' : 'Use the defaults'}
          />
        </>
      }
    >
      <Text color="muted">Shortcuts show on your Portal in the order that you tap them.</Text>
      {getCatalogue(member).map(({ title, entries }) => (
        <RowSection key={title} title={title}>
          {entries.map(({ screen, ...row }) => (
            <Pressable
              key={screen}
              role="checkbox"
              aria-label={row.title}
              aria-checked={keys.includes(screen)}
              onPress={() => toggleKey(screen)}
              className="active:opacity-60"
            >
              <ListRow {...row} trailing={<PositionMark index={keys.indexOf(screen)} />} />
            </Pressable>
          ))}
        </RowSection>
      ))}
    </Screen>
  );
}

/** Chooses and orders the member's Portal shortcuts. */
export function ShortcutsScreen() {
  return (
    <QueryScreen title={TITLE} query={usePortal()} skeleton={<ListSkeleton rowCount={6} />}>
      {({ shortcut_keys }) => <ShortcutForm savedKeys={shortcut_keys} />}
    </QueryScreen>
  );
}
