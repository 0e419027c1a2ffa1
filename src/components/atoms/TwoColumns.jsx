import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../core/theme.js';

/** Two equal columns, or one when large text needs the width. */
export default function TwoColumns({ children, ...props }) {
  return (
    <View style={styles.grid} {...props}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexGrow: 1, minWidth: '50%', padding: SPACING.xs },
});
