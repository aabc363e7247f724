export function listPurchases(database, userId) {
  return database("purchases").where({ userId });
}

/** Returns the stored row, or undefined when the subscription belongs to another user. */
export async function upsertPurchase(database, purchase) {
  const [row] = await database("purchases")
    .insert(purchase)
    .onConflict("subscriptionId")
    .merge()
    .where("purchases.userId", purchase.userId)
    .returning("id");
  return row;
}

export function updatePurchase(database, id, changes) {
  return database("purchases").where({ id }).update(changes);
}
