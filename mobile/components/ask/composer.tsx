import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { colors, radius, space, textStyles, TOUCH_TARGET } from '@/constants/theme';
import { useAsking } from '@/hooks/use-asking';
import { questionForm } from '@/lib/question-form';

export function Composer(): ReactElement {
  const { offline, send } = useAsking();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(questionForm),
    defaultValues: { text: '' },
    mode: 'onChange',
  });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'text' });
  const blank = value.trim() === '';
  const problem = blank ? undefined : error?.message;

  const submit = handleSubmit(({ text }) => {
    if (!send(text)) return;
    reset();
    Keyboard.dismiss();
  });

  return (
    <View style={styles.composer}>
      {problem && (
        <Text role="alert" tone="coral">
          {problem}
        </Text>
      )}
      <View style={styles.row}>
        <TextInput
          aria-label="Your question"
          placeholder={offline ? 'Asking needs a connection' : 'Ask for a strain, size or deal'}
          placeholderTextColor={colors.muted}
          selectionColor={colors.glow}
          keyboardAppearance="dark"
          enterKeyHint="send"
          autoCapitalize="none"
          autoComplete="off"
          // Strain names are not in the dictionary.
          autoCorrect={false}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={() => submit()}
          style={[styles.input, problem !== undefined && styles.invalid]}
        />
        <Button
          label="Send"
          icon="arrow-up"
          iconOnly
          disabled={offline || blank || !!problem}
          onPress={() => submit()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: 6,
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
  },
  row: { flexDirection: 'row', gap: space.sm },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    color: colors.text,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
  },
  invalid: { borderColor: colors.coral },
});
