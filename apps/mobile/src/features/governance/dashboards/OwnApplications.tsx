import type { ApplicationSummary } from '@hoa/contract';
import type { ReactNode } from 'react';
import { ApplicationRow } from '../../../components/rows/ApplicationRow';
import { RowSection } from './RowSection';

/** It renders nothing without `applications`. */
export function OwnApplications({ applications }: { applications: ApplicationSummary[] }): ReactNode {
  return (
    <RowSection title="Your applications">
      {applications.map((application) => (
        <ApplicationRow key={application.id} application={application} />
      ))}
    </RowSection>
  );
}
