import {
  Box3,
  DirectionalLight,
  HemisphereLight,
  Mesh,
  NeutralToneMapping,
  type Object3D,
  type PerspectiveCamera,
  Scene,
  Sphere,
  Vector3,
  WebGLRenderer,
} from 'three';
import { createEnvironmentMap } from './environment';

const KEY_LIGHT_DIRECTION = new Vector3(-0.58, 0.58, 0.68).normalize();

/** One renderer, environment map and set of lights, shared by all images. */
export class Studio {
  private readonly renderer = new WebGLRenderer({
    alpha: true,
    antialias: true,
  });
  private readonly scene = new Scene();
  private readonly keyLight = new DirectionalLight('#fff3e2', 2.4);

  constructor() {
    const { renderer, scene, keyLight } = this;
    renderer.toneMapping = NeutralToneMapping;
    renderer.shadowMap.enabled = true;

    scene.environment = createEnvironmentMap(renderer);
    scene.environmentIntensity = 0.26;

    keyLight.castShadow = true;
    keyLight.shadow.mapSize.set(512, 512);
    keyLight.shadow.radius = 4;
    keyLight.shadow.bias = -0.005;
    keyLight.shadow.intensity = 0.85;

    const bounceLight = new HemisphereLight('#000000', '#ffe8d0', 0.75);
    scene.add(keyLight, keyLight.target, bounceLight);
  }

  /** Renders `model` and frees its geometry. The next call reuses the canvas. */
  renderModel(
    model: Object3D,
    camera: PerspectiveCamera,
    width: number,
    height: number
  ): HTMLCanvasElement {
    this.aimKeyLight(model);
    this.scene.add(model);
    this.renderer.setSize(width, height, false);
    this.renderer.render(this.scene, camera);
    this.scene.remove(model);
    model.traverse(object => {
      if (object instanceof Mesh) object.geometry.dispose();
    });
    return this.renderer.domElement;
  }

  /** Fits the shadow camera to the bounding sphere of `model`. */
  private aimKeyLight(model: Object3D): void {
    const { center, radius } = new Box3()
      .setFromObject(model, true)
      .getBoundingSphere(new Sphere());
    this.keyLight.target.position.copy(center);
    this.keyLight.position
      .copy(center)
      .addScaledVector(KEY_LIGHT_DIRECTION, 2 * radius);
    Object.assign(this.keyLight.shadow.camera, {
      left: -radius,
      right: radius,
      top: radius,
      bottom: -radius,
      near: radius,
      far: 3 * radius,
    }).updateProjectionMatrix();
  }
}
