/** Returns undefined if the document already has a set. */
export async function insertSet(database, suggestionSet) {
  const [row] = await database("suggestionSets")
    .insert(suggestionSet)
    .onConflict()
    .ignore()
    .returning("*");
  return row;
}

export function findSet(database, conditions) {
  return database("suggestionSets").where(conditions).first();
}

export function lockSet(database, conditions) {
  return findSet(database, conditions).forNoKeyUpdate();
}

export function updateSet(database, conditions, changes) {
  return database("suggestionSets").where(conditions).update(changes);
}
