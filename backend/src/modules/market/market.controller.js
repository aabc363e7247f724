import * as market from "./market.service.js";

export async function getMarket({ context, user, validQuery }, response) {
  const region = validQuery.region ?? user.region;
  response.json(await market.getMarket(context, { ...validQuery, region }));
}
