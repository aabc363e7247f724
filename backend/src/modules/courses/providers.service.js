import { requireRecord } from "../../apiError.js";
import * as model from "./providers.model.js";

function describeProvider({ hosts, ...provider }) {
  return { ...provider, url: `https://${hosts[0]}` };
}

/** Lists the providers that have an active course, the largest first. */
export async function listProviders({ database }) {
  return (await model.listProviderSummaries(database)).map(describeProvider);
}

export async function getProvider({ database }, providerId) {
  const provider = await model.findProviderSummary(database, providerId);
  return describeProvider(requireRecord(provider, "provider"));
}

/** Returns the ids of the providers that `namesOrIds` name, ignoring letter case. */
export function findProviderIds({ database }, namesOrIds) {
  const lowerCaseValues = namesOrIds.map((value) => value.toLowerCase());
  return model.listProviderIds(database, lowerCaseValues);
}
