import { useSearchParams } from 'react-router';
import type { z } from 'zod';

/** Keeps a filter in the URL. The value is undefined when the parameter is missing or invalid. */
export function useSearchParam<Value extends string>(
  name: string,
  schema: z.ZodType<Value>,
): [Value | undefined, (value: string) => void] {
  const [searchParams, setSearchParams] = useSearchParams();

  function setValue(value: string): void {
    // Without flushSync, a controlled input reverts to its old value until the navigation commits.
    setSearchParams(
      { ...Object.fromEntries(searchParams), [name]: value },
      { replace: true, flushSync: true },
    );
  }

  return [schema.safeParse(searchParams.get(name)).data, setValue];
}
