import * as support from "./support.service.js";

export async function createTicket({ context, user, body }, response) {
  response.status(201).json(await support.createTicket(context, user, body));
}
