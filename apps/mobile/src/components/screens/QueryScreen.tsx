import type { ReactNode } from 'react';
import { hasData, type Query } from '../../api/query-state';
import { ScrollScreen, SkeletonDetail, SkeletonForm } from '../../ui';
import { OfflineBanner } from './OfflineBanner';
import { QueryFallback } from './QueryFallback';
import { useScreenRefresh } from './use-screen-refresh';

interface QueryGateProps<Data> {
  query: Query<Data>;
  /** Completes "Couldn't load …", such as "your dues". */
  subject: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

interface QueryScreenProps<Data> extends QueryGateProps<Data> {
  /** Shown in every state. */
  header?: ReactNode;
  renderFooter?: (data: Data) => ReactNode;
}

/** A scrolling screen that shows `query` in each of its states. */
export function QueryScreen<Data>({
  query,
  subject,
  header,
  skeleton = <SkeletonDetail />,
  renderFooter,
  children,
}: QueryScreenProps<Data>): ReactNode {
  const refreshControl = useScreenRefresh(query, subject);
  return (
    <ScrollScreen refreshControl={refreshControl} footer={hasData(query) && renderFooter?.(query.data)}>
      {header}
      {hasData(query) ? (
        <>
          <OfflineBanner savedAtMs={query.savedAtMs} />
          {children(query.data)}
        </>
      ) : (
        <QueryFallback query={query} subject={subject} skeleton={skeleton} />
      )}
    </ScrollScreen>
  );
}

/** For a form that needs data first: `children` renders the whole screen once `query` has it. */
export function QueryGate<Data>({
  query,
  subject,
  skeleton = <SkeletonForm />,
  children,
}: QueryGateProps<Data>): ReactNode {
  if (hasData(query)) {
    return children(query.data);
  }
  return (
    <ScrollScreen>
      <QueryFallback query={query} subject={subject} skeleton={skeleton} />
    </ScrollScreen>
  );
}
