/**
 * Returns whole percentages that sum to 100, by the largest remainder method. Equal remainders
 * favor the lower index. If every count is 0, so is every percentage.
 */
export function calculatePercentages(counts: number[]): number[] {
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  if (totalCount === 0) return counts.map(() => 0);

  const shares = counts.map((count) => ({
    percent: Math.floor((count * 100) / totalCount),
    remainder: (count * 100) % totalCount,
  }));
  const missingPercent = 100 - shares.reduce((sum, share) => sum + share.percent, 0);
  const sharesByRemainder = [...shares].sort((first, second) => second.remainder - first.remainder);
  for (const share of sharesByRemainder.slice(0, missingPercent)) share.percent += 1;
  return shares.map((share) => share.percent);
}
