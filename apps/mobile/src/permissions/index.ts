export { FeatureControl, FeatureLine, StateAction } from './FeatureControl';
export { FEATURES, type FeatureName } from './features';
export { mapObstacle, PlacesMap } from './map/PlacesMap';
export { pickPhotos } from './pickPhotos';
export { PositionField } from './PositionField';
export { QrCamera } from './scanner/QrCamera';
export { useFeature, type Feature } from './useFeature';
export { usePosition, type Whereabouts } from './usePosition';
export { describeState } from './wording';
