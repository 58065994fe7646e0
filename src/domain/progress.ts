/** Receives the finished share of a long job, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Returns a function that adds finished items toward totalCount and reports the new fraction. */
export function createProgressCounter(
  totalCount: number,
  onProgress: ProgressListener,
): (itemCount: number) => void {
  let finishedCount = 0;
  return (itemCount) => {
    finishedCount += itemCount;
    onProgress(finishedCount / Math.max(1, totalCount));
  };
}
