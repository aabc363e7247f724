export async function insertTicket(database, ticket) {
  const [row] = await database("supportTickets")
    .insert(ticket)
    .returning(["id", "priority", "createdAt"]);
  return row;
}
