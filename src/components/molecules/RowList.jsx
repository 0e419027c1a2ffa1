import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import Card from '../atoms/Card.jsx';

/** A card of rows with a line between them. */
export default function RowList({ children, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, style]} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={{ backgroundColor: colors.divider }} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
});
