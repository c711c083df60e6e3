import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useServices } from "../services";
import type { Storage } from "./storage";

type StoredData<T> =
  | { readonly status: "loading" | "failed"; readonly data?: undefined }
  | { readonly status: "ready"; readonly data: T };

/**
 * Runs `query` when the screen gains focus, and after each commit while it has focus.
 * `query` must be stable: a module-level function or the result of `useCallback`.
 */
export function useStoredData<T>(query: (storage: Storage) => Promise<T>): StoredData<T> {
  const { storage } = useServices();
  const [state, setState] = useState<StoredData<T>>({ status: "loading" });

  useFocusEffect(
    useCallback(() => {
      let latestRequestId = 0;
      async function runQuery() {
        const requestId = ++latestRequestId;
        const nextState = await query(storage).then(
          (data): StoredData<T> => ({ status: "ready", data }),
          (): StoredData<T> => ({ status: "failed" }),
        );
        if (requestId === latestRequestId) setState(nextState);
      }
      void runQuery();
      const unsubscribe = storage.database.subscribe(runQuery);
      return () => {
        latestRequestId++;
        unsubscribe();
      };
    }, [query, storage]),
  );
  return state;
}
