export function runConcurrently<Result>(
  callCount: number,
  operation: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: callCount }, (_, index) => operation(index)));
}
