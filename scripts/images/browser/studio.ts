import {
  Box3,
  DirectionalLight,
  HemisphereLight,
  Mesh,
  NeutralToneMapping,
  type Object3D,
  type PerspectiveCamera,
  PMREMGenerator,
  Scene,
  Sphere,
  Vector3,
  VSMShadowMap,
  WebGLRenderer,
} from 'three';
import { RoomEnvironment } from 'three/addons/environments/RoomEnvironment.js';

const KEY_LIGHT_DIRECTION = new Vector3(-0.62, 0.6, 0.62).normalize();

/** One renderer, environment map and set of lights, shared by all images. */
export class Studio {
  private readonly renderer = new WebGLRenderer({
    alpha: true,
    antialias: true,
  });
  private readonly scene = new Scene();
  private readonly keyLight = new DirectionalLight('#fff3e2', 1.9);

  constructor() {
    const { renderer, scene, keyLight } = this;
    renderer.toneMapping = NeutralToneMapping;
    renderer.shadowMap.enabled = true;
    renderer.shadowMap.type = VSMShadowMap;

    scene.environment = new PMREMGenerator(renderer).fromScene(
      new RoomEnvironment(),
      0.02,
      0.1,
      100,
      { size: 128 }
    ).texture;
    scene.environmentIntensity = 0.42;
    // Moves the room's frontal light panel to the side of the key light.
    scene.environmentRotation.y = -0.6;

    keyLight.castShadow = true;
    keyLight.shadow.mapSize.set(384, 384);
    keyLight.shadow.radius = 5;
    keyLight.shadow.bias = -0.004;

    // Separates black and brown pods from a dark page.
    const rimLight = new DirectionalLight('#ffffff', 1.6);
    rimLight.position.set(1, 0.45, -0.7);
    const bounceLight = new HemisphereLight('#000000', '#ffe8d0', 0.5);
    scene.add(keyLight, keyLight.target, rimLight, bounceLight);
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
