import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { CrashGuard } from '../../components/CrashGuard';
import { corner, useTheme } from '../../theme';
import { useFeature } from '../useFeature';
import { placesToMark, regionAround, type PlacesMapProps, type Region } from './places';

/** With a refused key or no network the map stays blank, and says nothing. */
const LOAD_TIMEOUT = 15_000;

/** Why no map can be shown. On Android a map without a key crashes natively, past any error boundary. */
export function mapObstacle(): 'web' | 'noKey' | undefined {
  const hasMapKey = Constants.expoConfig?.extra?.hasMapKey as Record<string, boolean> | undefined;
  return hasMapKey?.[Platform.OS] ? undefined : 'noKey';
}

function GoogleMap({ places, centre, onOpen, onPick, onFailed }: PlacesMapProps): ReactNode {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const map = useRef<MapView>(null);
  const [isLoaded, setLoaded] = useState(false);
  const [region, setRegion] = useState<Region | undefined>(() => regionAround(centre ? [centre] : places));
  const marked = useMemo(() => placesToMark(places, region), [places, region]);
  const canShowUser = useFeature('sortByDistance').isOn;

  const giveUp = useEffectEvent(onFailed);
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => giveUp(), LOAD_TIMEOUT);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  // Follows a new centre or, without one, a new set of places.
  const frame = useEffectEvent(() => {
    if (centre && onPick && region && region.latitudeDelta < 0.1) {
      return map.current?.animateCamera({ center: { latitude: centre.lat, longitude: centre.lng } });
    }
    const wanted = regionAround(centre ? [centre] : places);
    if (wanted) map.current?.animateToRegion(wanted);
  });
  const subject = centre ? `${centre.lat} ${centre.lng}` : `${places.length} ${places[0]?.id}`;
  useEffect(() => {
    if (isLoaded) frame();
  }, [subject, isLoaded]);

  return (
    <View style={styles.frame}>
      <MapView
        ref={map}
        aria-label={t('permissions.map.label')}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={scheme}
        initialRegion={region}
        // On iOS this prompts by itself.
        showsUserLocation={canShowUser}
        toolbarEnabled={false}
        onMapLoaded={() => setLoaded(true)}
        onRegionChangeComplete={setRegion}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
      >
        {marked.map((place) => (
          <Marker
            key={place.id}
            coordinate={{ latitude: place.lat, longitude: place.lng }}
            title={place.name}
            description={place.areaText}
            pinColor={colors.fill}
            tracksViewChanges={false}
            onCalloutPress={() => onOpen?.(place.id)}
          />
        ))}
      </MapView>
    </View>
  );
}

/** Check `mapObstacle()` first, to say why there is no map. `onFailed` is the cue to show something else. */
export function PlacesMap(props: PlacesMapProps): ReactNode {
  return (
    !mapObstacle() && (
      <CrashGuard onCrash={props.onFailed}>
        <GoogleMap {...props} />
      </CrashGuard>
    )
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, borderRadius: corner.panel, overflow: 'hidden' } });
