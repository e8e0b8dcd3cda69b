// A row that slides aside. The web twin does without Reanimated.
export {
  default as Swipeable,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
