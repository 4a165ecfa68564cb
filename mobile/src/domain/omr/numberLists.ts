/** Returns ascending `numbers` with runs of three or more shortened, such as "16–22, 29, 30". */
export function formatNumberList(numbers: readonly number[]): string {
  const runs: number[][] = [];
  for (const value of numbers) {
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1) === value - 1) lastRun.push(value);
    else runs.push([value]);
  }
  return runs.map((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.join(', '))).join(', ');
}
