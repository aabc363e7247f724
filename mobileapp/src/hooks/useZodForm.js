import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { accountStore } from "../services/localStores";

/**
 * react-hook-form's `useForm`, validated by the zod `schema` when a field loses focus.
 *
 * @param options.draftKey Keeps the typed values on the device until `clearDraft()` is called.
 */
export function useZodForm(schema, { defaultValues, draftKey, ...options } = {}) {
  const storeKey = draftKey && `form.${draftKey}`;
  const form = useForm({
    resolver: zodResolver(schema),
    mode: "onTouched",
    defaultValues: { ...defaultValues, ...(storeKey && accountStore.get(storeKey)) },
    ...options,
  });
  const { subscribe } = form;

  useEffect(() => {
    if (!storeKey) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => accountStore.set(storeKey, values),
    });
  }, [subscribe, storeKey]);

  return { ...form, clearDraft: () => accountStore.set(storeKey, undefined) };
}
