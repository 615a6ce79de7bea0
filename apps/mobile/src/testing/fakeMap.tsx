// Stands in for react-native-maps, which cannot be imported without its native side.
import { Component } from 'react';
import { View } from 'react-native';

export default class MapView extends Component {
  static isBroken = false;

  animateToRegion() {}
  animateCamera() {}

  render() {
    if (MapView.isBroken) throw new Error('The map broke');
    return <View testID="map" {...this.props} />;
  }
}

export const Marker = (props) => <View testID="marker" {...props} />;
