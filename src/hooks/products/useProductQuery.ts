import { useEffect, useState } from 'react';
import { recordError } from '../../store/thunks/persistenceThunks';
import type { ProductDatabase } from '../../types/product.type';
import { useAppDispatch } from '../app/useAppStore';
import { useServices } from '../app/useServices';

interface ProductQuery<Result> {
  /** That of the previous input while `isPending`. Null before the first result, and after a failure. */
  result: Result | null;
  isPending: boolean;
  hasFailed: boolean;
}

/** Runs `runQuery`, which must be stable, whenever `input` changes. */
export function useProductQuery<Result>(
  runQuery: (database: ProductDatabase, input: string) => Promise<Result>,
  input: string,
): ProductQuery<Result> {
  const dispatch = useAppDispatch();
  const { productDatabase } = useServices();
  const [response, setResponse] = useState<{
    input: string;
    result: Result | null;
  }>();
  useEffect(() => {
    let isCurrent = true;
    void runQuery(productDatabase, input)
      .catch(error => {
        dispatch(recordError(error));
        return null;
      })
      .then(result => isCurrent && setResponse({ input, result }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, productDatabase, runQuery, input]);
  return {
    result: response?.result ?? null,
    isPending: response?.input !== input,
    hasFailed: response?.result === null,
  };
}
