import { useWindowDimensions } from 'react-native';
import { size } from './tokens';

export const useIsWide = (): boolean => useWindowDimensions().width >= size.wide;
