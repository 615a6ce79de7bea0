import type { Sport } from '@facility/domain/vocabulary';
import type { ReactNode } from 'react';
import { Inline, Panel, Pill, Rating, Stack, Text } from '../../components';
import { nameOf } from '../../locales';

interface IntroductionProps {
  leading: ReactNode;
  headline: string;
  rating: { average: number; count: number } | null;
  sports: Sport[];
  about: string;
}

/** The top of a facility's or an instructor's page. */
export function Introduction({ leading, headline, rating, sports, about }: IntroductionProps): ReactNode {
  return (
    <Panel padded>
      <Inline gap="md">
        {leading}
        <Stack gap="xs" grow>
          <Text variant="subheading">{headline}</Text>
          <Rating average={rating?.average ?? null} count={rating?.count ?? 0} />
        </Stack>
      </Inline>
      {!!about && <Text>{about}</Text>}
      <Inline wrap>
        {sports.map((sport) => (
          <Pill key={sport} tone="accent" label={nameOf('sport', sport)} />
        ))}
      </Inline>
    </Panel>
  );
}
