import { useWindowDimensions } from 'react-native';
import { size } from './theme';

export const useWide = (): boolean => useWindowDimensions().width >= size.wideFrom;
