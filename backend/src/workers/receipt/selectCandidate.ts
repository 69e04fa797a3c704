export interface Evidence<Value> {
  value: Value;
  weight: number;
}

/** Sums the weights per value. Returns the best value if it has `minScore` and leads the next by `minMargin`. */
export function selectCandidate<Value>(
  evidence: Evidence<Value>[],
  { minScore, minMargin }: { minScore: number; minMargin: number },
): Value | null {
  const scores = new Map<Value, number>();
  for (const { value, weight } of evidence) scores.set(value, (scores.get(value) ?? 0) + weight);

  const [best, secondBest] = [...scores]
    .map(([value, score]) => ({ value, score }))
    .sort((first, second) => second.score - first.score);
  if (!best || best.score < minScore) return null;
  return best.score - (secondBest?.score ?? 0) >= minMargin ? best.value : null;
}
