import {
  BackSide,
  Group,
  Mesh,
  MeshBasicMaterial,
  ShaderMaterial,
} from 'three';

const FILL_MATERIAL = new MeshBasicMaterial({
  color: 'white',
  toneMapped: false,
});

/** Draws the back faces of an inflated copy of a mesh, which outlines it. */
const OUTLINE_MATERIAL = new ShaderMaterial({
  side: BackSide,
  vertexShader: `void main() {
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position + 0.25 * normal, 1.0);
  }`,
  fragmentShader: 'void main() { gl_FragColor = vec4(0.0, 0.0, 0.0, 1.0); }',
});

/** Returns `model` in flat white, with black outlines that separate its parts. */
export function createSilhouette(model: Group): Group {
  const copies = [FILL_MATERIAL, OUTLINE_MATERIAL].map(material => {
    const copy = model.clone();
    copy.traverse(object => {
      if (object instanceof Mesh) object.material = material;
    });
    return copy;
  });
  return new Group().add(...copies);
}
