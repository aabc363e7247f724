import { StyleSheet } from "react-native";
import { SPACING } from "../constants/theme";
import { ListCard } from "./Card";
import { QueryView } from "./QueryView";
import { Text } from "./Text";

/** The rows of a picker's search `query`, or its `prompt` while `searchText` is blank. */
export function SearchResults({ query, searchText, prompt, emptyMessage, renderRow }) {
  if (searchText.trim() === "") return <Message text={prompt} />;
  return (
    <QueryView
      query={query}
      isEmpty={({ items }) => items.length === 0}
      empty={<Message text={emptyMessage} />}
    >
      {({ items }) => <ListCard style={styles.list}>{items.map(renderRow)}</ListCard>}
    </QueryView>
  );
}

function Message({ text }) {
  return (
    <Text centered color="muted" style={styles.message}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 0, boxShadow: "none" },
  message: { padding: SPACING.md },
});
