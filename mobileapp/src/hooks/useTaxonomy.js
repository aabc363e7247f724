import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import {
  createOwnSkill,
  searchCertifications,
  searchRoles,
  searchSkills,
} from "../services/taxonomyApi";
import { useDebouncedValue } from "./useDebouncedValue";

const SEARCH_GC_TIME_MS = 60_000;

function useTaxonomySearch(kind, search, typedText) {
  const searchText = useDebouncedValue(typedText.trim());
  return useQuery({
    queryKey: ["taxonomySearch", kind, searchText],
    queryFn: async () => ({ ...(await search(searchText)), searchText }),
    enabled: searchText !== "",
    placeholderData: keepPreviousData,
    gcTime: SEARCH_GC_TIME_MS,
    meta: { persist: false },
  });
}

export function useSkillSearch(typedText) {
  return useTaxonomySearch("skills", searchSkills, typedText);
}

export function useRoleSearch(typedText) {
  return useTaxonomySearch("roles", searchRoles, typedText);
}

export function useCertificationSearch(typedText) {
  return useTaxonomySearch("certifications", searchCertifications, typedText);
}

export function useCreateOwnSkill() {
  return useMutation({ mutationFn: createOwnSkill });
}
