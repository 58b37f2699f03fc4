import {
  Color,
  Mesh,
  MeshBasicMaterial,
  PlaneGeometry,
  PMREMGenerator,
  type Texture,
  Vector3,
  type WebGLRenderer,
} from 'three';
import { RoomEnvironment } from 'three/addons/environments/RoomEnvironment.js';

const SOFTBOX_DISTANCE = 3;

/**
 * Tall light panels, with `azimuth` in radians from the camera. The first puts
 * a highlight along a pod. The others outline dark pods on a dark page.
 */
const SOFTBOXES = [
  { azimuth: -0.85, width: 0.8, height: 3.6, intensity: 26 },
  { azimuth: 1.95, width: 1, height: 4.6, intensity: 7.5 },
  { azimuth: -2.45, width: 1, height: 4.6, intensity: 4 },
];

/** Returns the prefiltered map that glossy skin reflects. */
export function createEnvironmentMap(renderer: WebGLRenderer): Texture {
  const room = new RoomEnvironment();
  // Moves the room's frontal light panel to the side of the key light.
  room.rotation.y = -0.8;
  for (const { azimuth, width, height, intensity } of SOFTBOXES) {
    const softbox = new Mesh(
      new PlaneGeometry(width, height),
      new MeshBasicMaterial({ color: new Color().setScalar(intensity) })
    );
    softbox.position.setFromCylindricalCoords(SOFTBOX_DISTANCE, azimuth, 0.5);
    softbox.lookAt(new Vector3(0, 0.5, 0));
    room.attach(softbox);
  }
  return new PMREMGenerator(renderer).fromScene(room, 0.02, 0.1, 100, {
    size: 128,
  }).texture;
}
