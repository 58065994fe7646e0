import { useState } from 'react';

import type { ProgressListener } from '@/domain/progress';

export interface JobProgress {
  label: string;
  percent: number;
}

type JobRunner = <Result>(
  label: string,
  job: (onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result>;

/** Tracks one long job at a time. The progress is null while none runs. */
export function useJobProgress(): [JobProgress | null, JobRunner] {
  const [label, setLabel] = useState<string | null>(null);
  const [percent, setPercent] = useState(0);

  const runJob: JobRunner = (jobLabel, job) => {
    setLabel(jobLabel);
    setPercent(0);
    return job((fraction) => setPercent(Math.floor(Math.min(1, fraction) * 100))).finally(() =>
      setLabel(null),
    );
  };

  return [label === null ? null : { label, percent }, runJob];
}
