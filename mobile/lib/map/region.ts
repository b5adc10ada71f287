import type { Region } from 'react-native-maps';
import { project, unproject, worldWidth, type Camera, type Size } from './camera';

/** Apple and Google count zoom differently, so the phone's map is moved and read by its edges. */
export function regionOf(camera: Camera, view: Size): Region {
  const { x, y } = project(camera);
  const scale = worldWidth(camera.zoom);
  const north = unproject({ x, y: y - view.height / 2 / scale }).lat;
  const south = unproject({ x, y: y + view.height / 2 / scale }).lat;
  return {
    latitude: (north + south) / 2,
    longitude: camera.lng,
    latitudeDelta: north - south,
    longitudeDelta: (360 * view.width) / scale,
  };
}

export function cameraOf({ latitude, longitude, latitudeDelta, longitudeDelta }: Region, view: Size): Camera {
  const top = project({ lat: latitude + latitudeDelta / 2, lng: longitude });
  const bottom = project({ lat: latitude - latitudeDelta / 2, lng: longitude });
  const zoom = Math.log2((360 * view.width) / longitudeDelta / worldWidth(0));
  return { ...unproject({ x: top.x, y: (top.y + bottom.y) / 2 }), zoom };
}
