import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_WINDOW_MS = 300;

/**
 * Ignores touches for a moment after mounting and after `resetKey` changes. Otherwise the second
 * half of a double tap would press whatever has just appeared under the finger.
 */
export default function TapGuard({ resetKey = null, style, ...props }) {
  const [settledKey, setSettledKey] = useState();

  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledKey(resetKey), DOUBLE_TAP_WINDOW_MS);
    return () => {
      clearTimeout(timeoutId);
      setSettledKey(undefined);
    };
  }, [resetKey]);

  // A collapsable view is flattened when the guard ends, and inputs inside lose focus.
  return (
    <View
      collapsable={false}
      style={[style, settledKey !== resetKey && styles.guarded]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'none' },
});
