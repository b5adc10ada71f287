import { lookUpZip } from '@eighth-mile/core';
import { useId, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors, radius, space, textStyles, TOUCH_TARGET, type Tone } from '@/constants/theme';

interface Props {
  ref: Ref<TextInput>;
  value: string;
  error: string | undefined;
  /** Why the shopper was sent to this field. */
  explanation: string | null;
  onChange: (typed: string) => void;
  onSubmit: () => void;
}

function messageOf(
  value: string,
  error: string | undefined,
  explanation: string | null,
): { text: string; tone: Tone; icon: IconName } | null {
  if (error) return { text: error, tone: 'coral', icon: 'alert-circle' };
  if (explanation) return { text: explanation, tone: 'amber', icon: 'information-circle' };
  const { found } = lookUpZip(value);
  return found ? { text: `${found.place}, MI`, tone: 'mint', icon: 'checkmark-circle' } : null;
}

export function ZipField({ ref, value, error, explanation, onChange, onSubmit }: Props): ReactElement {
  const messageId = useId();
  const message = messageOf(value, error, explanation);
  return (
    <View style={styles.field}>
      <Text variant="caps" tone="muted">
        Or a Michigan ZIP code
      </Text>
      <TextInput
        ref={ref}
        aria-label="ZIP code"
        aria-describedby={messageId}
        aria-invalid={error !== undefined}
        accessibilityHint={message?.text}
        placeholder="Five digits"
        placeholderTextColor={colors.muted}
        selectionColor={colors.glow}
        keyboardAppearance="dark"
        inputMode="numeric"
        enterKeyHint="done"
        autoComplete="postal-code"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={[styles.input, error !== undefined && styles.invalid]}
      />
      <View id={messageId} aria-live="polite" style={styles.message}>
        {message && (
          <>
            <Icon name={message.icon} tone={message.tone} />
            <Text tone={message.tone} style={styles.words}>
              {message.text}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    ...textStyles.input,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    color: colors.text,
    backgroundColor: colors.ground,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
  },
  invalid: { borderColor: colors.coral },
  // The line is kept free, so that nothing moves under a finger when a message appears.
  message: { flexDirection: 'row', gap: 6, minHeight: textStyles.body.lineHeight },
  words: { flex: 1 },
});
