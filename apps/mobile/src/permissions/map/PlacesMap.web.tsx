// react-native-maps has no web build, and importing it would crash the page.
export const mapObstacle = (): 'web' => 'web';
export const PlacesMap = (): null => null;
