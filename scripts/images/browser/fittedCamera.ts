import {
  Box2,
  Box3,
  Mesh,
  type Object3D,
  PerspectiveCamera,
  Sphere,
  Vector2,
  Vector3,
} from 'three';

const FIELD_OF_VIEW_DEGREES = 14;
const DISTANCE_IN_RADII = 8;
/** The share of the frame that the model's longer side covers. */
const FILL_RATIO = 0.95;

/** Returns the bounds of the vertices of `model` in normalized device coordinates. */
function getProjectedBounds(model: Object3D, camera: PerspectiveCamera): Box2 {
  const bounds = new Box2();
  const vertex = new Vector3();
  const projectedVertex = new Vector2();
  model.traverse(object => {
    if (!(object instanceof Mesh)) return;
    const vertexCount = object.geometry.getAttribute('position').count;
    for (let index = 0; index < vertexCount; index++) {
      object
        .getVertexPosition(index, vertex)
        .applyMatrix4(object.matrixWorld)
        .project(camera);
      bounds.expandByPoint(projectedVertex.copy(vertex));
    }
  });
  return bounds;
}

/** Returns a camera on +z whose square frame is cropped to `model`. */
export function createFittedCamera(model: Object3D): PerspectiveCamera {
  const { center, radius } = new Box3()
    .setFromObject(model)
    .getBoundingSphere(new Sphere());
  const distance = DISTANCE_IN_RADII * radius;
  const camera = new PerspectiveCamera(
    FIELD_OF_VIEW_DEGREES,
    1,
    distance - radius,
    distance + radius
  );
  camera.position.copy(center).setZ(center.z + distance);
  camera.updateMatrixWorld();

  const bounds = getProjectedBounds(model, camera);
  const { x, y } = bounds.getCenter(new Vector2());
  const side = Math.max(...bounds.getSize(new Vector2())) / FILL_RATIO;
  // Device coordinates span 2 units, and the view offset counts from the top left.
  camera.setViewOffset(2, 2, 1 + x - side / 2, 1 - y - side / 2, side, side);
  return camera;
}
