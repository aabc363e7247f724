import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import {
  createOwnSkill,
  searchCertifications,
  searchRoles,
  searchSkills,
} from "../services/taxonomyApi";
import { useDebouncedValue } from "./useDebouncedValue";

const SEARCH_GC_TIME_MS = 60_000;

const SEARCHES_BY_KIND = {
  skills: searchSkills,
  roles: searchRoles,
  certifications: searchCertifications,
};

export function useTaxonomySearch(kind, typedText) {
  const searchText = useDebouncedValue(typedText.trim());
  return useQuery({
    queryKey: ["taxonomySearch", kind, searchText],
    queryFn: async () => ({ ...(await SEARCHES_BY_KIND[kind](searchText)), searchText }),
    enabled: searchText !== "",
    placeholderData: keepPreviousData,
    gcTime: SEARCH_GC_TIME_MS,
    meta: { persist: false },
  });
}

export function useSkillSearch(typedText) {
  return useTaxonomySearch("skills", typedText);
}

export function useRoleSearch(typedText) {
  return useTaxonomySearch("roles", typedText);
}

export function useCreateOwnSkill() {
  return useMutation({ mutationFn: createOwnSkill });
}
