import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Page } from '../components';

export function Placeholder(): ReactNode {
  return <Page title={useRoute().name} />;
}
