import { useMutation, useQuery } from "@tanstack/react-query";
import * as inventoryApi from "../services/inventoryApi";

export function useInventory() {
  return useQuery({ queryKey: ["inventory"], queryFn: inventoryApi.fetchInventory });
}

export function useInventoryEntry(skillId) {
  return useQuery({
    queryKey: ["inventory", skillId],
    queryFn: () => inventoryApi.fetchInventoryEntry(skillId),
  });
}

/** `mutate` takes a list of `{ skillId, level }`. */
export function useSetLevels() {
  return useMutation({ mutationFn: inventoryApi.setLevels });
}

export function useWithdrawOwnLevel() {
  return useMutation({ mutationFn: inventoryApi.withdrawOwnLevel });
}

export function useRemoveSkill() {
  return useMutation({ mutationFn: inventoryApi.removeSkill });
}
