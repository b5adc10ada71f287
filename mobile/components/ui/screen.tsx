import { useId, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors, MAX_CONTENT_WIDTH, space } from '@/constants/theme';

function Glow(): ReactElement {
  // A browser keeps hidden screens in the page, and a gradient whose id a hidden one shares is not drawn.
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id} cx="85%" cy="0%" r="90%" fx="85%" fy="0%">
            <Stop offset={0} stopColor={colors.action} stopOpacity={0.24} />
            <Stop offset={1} stopColor={colors.action} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/** The root of every route. It must start at the window's top, from where the keyboard's overlap is measured. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.ground}>
      <Glow />
      <View style={[styles.column, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A page of cards that scrolls, and ends clear of the home bar. */
export function ScreenScroll({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, { paddingBottom: bottom + space.page }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 420, pointerEvents: 'none' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  page: { flexGrow: 1, gap: space.cardGap, paddingHorizontal: space.page, paddingTop: space.sm },
});
