import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/common/SectionLabel';
import { jobsQuery } from '@/state/create/jobs';

import { JobCard } from './JobCard';

export function RecentJobs() {
  const { t } = useTranslation();
  // JobWatcher does the polling.
  const { data: jobs = [] } = useQuery({ ...jobsQuery, refetchInterval: false });
  if (jobs.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('create.recent')}</SectionLabel>
      {jobs.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
    </>
  );
}
