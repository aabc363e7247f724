import { useQuery } from "@tanstack/react-query";
import { fetchResumes } from "../services/resumesApi";

export function useResumes() {
  return useQuery({ queryKey: ["resumes"], queryFn: fetchResumes });
}
