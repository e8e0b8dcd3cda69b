// A row that slides aside. The web twin does without Reanimated.
import type { ReactNode } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableProps } from './swipeableProps';

export const Swipeable = ReanimatedSwipeable as (props: SwipeableProps) => ReactNode;
