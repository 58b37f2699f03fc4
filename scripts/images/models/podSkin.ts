import { Color, MathUtils, type Mesh, MeshPhysicalMaterial } from 'three';
import type { Appearance, Coloring } from '../appearance';
import { createGridMesh } from './gridMesh';
import type { PodSurface, SurfacePoint } from './podSurface';
import type { SceneRandom } from './random';

const SKIN_MATERIAL = new MeshPhysicalMaterial({
  vertexColors: true,
  roughness: 0.38,
  specularIntensity: 0.4,
  clearcoat: 0.9,
  clearcoatRoughness: 0.16,
});

const SMOOTH_GRID = { rowCount: 130, columnCount: 160 };
const PEBBLED_GRID = { rowCount: 250, columnCount: 320 };

export function createPodSkin(
  surface: PodSurface,
  appearance: Appearance,
  coloring: Coloring,
  random: SceneRandom
): Mesh {
  const getNoise = random.createNoiseField();
  const baseColor = new Color(coloring.base);
  const tipColor = new Color(coloring.tip ?? coloring.base);
  const stripeColor = coloring.stripe ? new Color(coloring.stripe) : null;

  function getColor({
    restPosition,
    depthFraction,
    relief,
  }: SurfacePoint): Color {
    const mottle = getNoise(restPosition, 1.3, 0.6);
    const ripeness = MathUtils.smoothstep(
      depthFraction + 0.45 * mottle,
      0.05,
      0.7
    );
    const color = baseColor.clone().lerp(tipColor, ripeness);
    if (stripeColor) {
      // Sampling on a cylinder makes the stripes converge at the tip.
      const cylinderPosition = restPosition
        .clone()
        .setY(0)
        .normalize()
        .setY(restPosition.y);
      const stripe =
        getNoise(cylinderPosition, 2.8, 0.1) +
        0.4 * getNoise(cylinderPosition, 7, 0.4);
      color.lerp(stripeColor, MathUtils.smoothstep(stripe, -0.12, 0.12));
    }
    // Darker grooves approximate ambient occlusion.
    const occlusion = MathUtils.clamp(1 + 1.5 * relief, 0.55, 1.04);
    return color.multiplyScalar(occlusion * (1 + 0.14 * mottle));
  }

  return createGridMesh({
    ...(appearance.pebble > 0 ? PEBBLED_GRID : SMOOTH_GRID),
    isClosed: true,
    material: SKIN_MATERIAL,
    getVertex(u, v) {
      const point = surface.getPoint(u, v);
      return { position: point.position, color: getColor(point) };
    },
  });
}
