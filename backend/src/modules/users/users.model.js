/** Returns the user with this e-mail address, inserting the row if it is missing. */
export async function upsertUser(database, user) {
  const [row] = await database("users")
    .insert(user)
    .onConflict("email")
    .merge(["email"])
    .returning("*");
  return row;
}

export function updateUser(database, id, changes) {
  return database("users").where({ id }).update(changes);
}

export function deleteUser(database, id) {
  return database("users").where({ id }).delete();
}
