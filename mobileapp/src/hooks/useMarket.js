import { useQuery } from "@tanstack/react-query";
import { fetchMarket } from "../services/marketApi";

/** @param selection `{ kind, name, region }`, where `kind` is "role" or "skill" */
export function useMarket(selection) {
  return useQuery({ queryKey: ["market", selection], queryFn: () => fetchMarket(selection) });
}
