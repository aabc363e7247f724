import { useQuery } from "@tanstack/react-query";
import { useSession } from "../context/SessionContext";
import { fetchMe, ME_QUERY_KEY } from "../services/accountApi";

/** The query for the signed-in user. Its `data` is undefined when signed out. */
export function useMe() {
  const { isSignedIn } = useSession();
  return useQuery({ queryKey: ME_QUERY_KEY, queryFn: fetchMe, enabled: isSignedIn });
}
