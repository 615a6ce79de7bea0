import type { ReactNode } from 'react';
import { Missing, type QueryLike } from '../states';
import { Page } from './Page';

/** A whole screen whose data is not here. */
export function MissingPage({ title, query }: { title: string; query: QueryLike<unknown> }): ReactNode {
  return (
    <Page title={title}>
      <Missing query={query} />
    </Page>
  );
}

interface WhenLoadedProps<Data> {
  title: string;
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
}

/** For a form that starts from server data. A later failed refetch leaves it, and what was typed, in place. */
export function WhenLoaded<Data>({ title, query, children }: WhenLoadedProps<Data>): ReactNode {
  return query.data === undefined ? <MissingPage title={title} query={query} /> : children(query.data);
}
