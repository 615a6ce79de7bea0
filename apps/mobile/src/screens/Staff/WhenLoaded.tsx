import type { ReactNode } from 'react';
import { Missing, Page, type QueryLike } from '../../components';
import { usableData } from '../../components/states';

interface WhenLoadedProps<Data> {
  title: string;
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
}

/** For a form that is a page of its own, and cannot start until its data is here. */
export function WhenLoaded<Data>({ title, query, children }: WhenLoadedProps<Data>): ReactNode {
  const data = usableData(query);
  return data ? children(data) : <Page title={title}><Missing query={query} /></Page>;
}
