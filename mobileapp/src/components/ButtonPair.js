import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "./Row";

/** Buttons that share a line, and stack when their labels don't fit on one. */
export function ButtonPair({ children }) {
  return (
    <Row wrap>
      {Children.map(children, (button) => (
        <View style={styles.slot}>{button}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, minWidth: "48%" },
});
