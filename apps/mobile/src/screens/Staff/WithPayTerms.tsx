import type { ReactNode } from 'react';
import { usePayTerms, type PayTerms } from '../../api/payRules';
import { Missing, Page } from '../../components';
import { usableData } from '../../components/states';

interface WithPayTermsProps {
  instructorId: string;
  title: string;
  children: (terms: PayTerms) => ReactNode;
}

/** For a form that cannot start until the instructor's rules are here. */
export function WithPayTerms({ instructorId, title, children }: WithPayTermsProps): ReactNode {
  const query = usePayTerms(instructorId);
  const terms = usableData(query);
  return terms ? (
    children(terms)
  ) : (
    <Page title={title}>
      <Missing query={query} />
    </Page>
  );
}
