import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW = 640;

/** On a small phone, or any on its side, the Editor leaves out small print to give the picture its room. */
export const useIsShort = (): boolean => useWindowDimensions().height < SHORT_WINDOW;
