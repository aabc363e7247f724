export function findUser(database, address) {
  return database("users").where(address).first();
}

/** Returns the user with this address, inserting the row if it is missing. */
export async function upsertUser(database, address, createdAt) {
  const addressColumn = address.email ? "email" : "phone";
  const [row] = await database("users")
    .insert({ ...address, createdAt })
    .onConflict(addressColumn)
    .merge([addressColumn])
    .returning("*");
  return row;
}

export function updateUser(database, id, changes) {
  return database("users").where({ id }).update(changes);
}

export function deleteUser(database, id) {
  return database("users").where({ id }).delete();
}
