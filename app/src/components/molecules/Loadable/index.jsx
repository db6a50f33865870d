import { Button, Column, Skeleton } from '../../atoms';
import { Columns } from '../Columns';
import { StateMessage } from '../StateMessage';

export const SkeletonRows = ({ count = 6, height = 66 }) => (
  <Column gap={10}>
    {Array.from({ length: count }, (_, index) => (
      <Skeleton key={index} height={height} />
    ))}
  </Column>
);

const reportSkeleton = (
  <Columns
    left={<Skeleton grow height={320} />}
    right={[0, 1, 2].map((key) => (
      <Skeleton key={key} grow height={140} />
    ))}
  />
);

const FAILURES = {
  unreachable: {
    icon: 'cloud-offline-outline',
    title: "Can't reach server",
    text: 'This device has no saved copy of this yet. It loads when you are back online.',
  },
  not_found: {
    icon: 'search-outline',
    title: 'Not found',
    text: 'It may have been deleted, or the link may be wrong.',
  },
};

/** Shows a query's data through `children(data)`, else its skeleton or its error. Data on screen is never blanked. */
export function Loadable({ query, skeleton = reportSkeleton, children }) {
  if (query.data !== undefined) return children(query.data);
  const { error } = query;
  if (!error) {
    return (
      <Column
        role="progressbar"
        aria-label="Loading"
        gap="md"
        style={{ flexGrow: 1, flexShrink: 1, overflow: 'hidden' }}
      >
        {skeleton}
      </Column>
    );
  }
  return (
    <StateMessage
      tone="warning"
      {...(FAILURES[error.code] ?? {
        icon: 'alert-circle-outline',
        title: 'This didn’t load',
        text: error.message,
      })}
    >
      <Button kind="soft" icon="refresh" label="Try again" onPress={query.refetch} />
    </StateMessage>
  );
}
