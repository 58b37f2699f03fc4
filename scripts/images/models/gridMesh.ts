import {
  BufferGeometry,
  type Color,
  Float32BufferAttribute,
  type Material,
  Mesh,
  type Vector3,
} from 'three';

interface Grid {
  rowCount: number;
  columnCount: number;
  /** Joins the last column to the first, so that a tube has no seam. */
  isClosed: boolean;
  material: Material;
  /** `u` runs across the columns and `v` down the rows, both from 0 to 1. */
  getVertex: (u: number, v: number) => { position: Vector3; color: Color };
}

function getTriangleIndices({
  rowCount,
  columnCount,
  isClosed,
}: Grid): number[] {
  const indices: number[] = [];
  const quadsPerRow = isClosed ? columnCount : columnCount - 1;
  for (let row = 0; row < rowCount - 1; row++) {
    for (let column = 0; column < quadsPerRow; column++) {
      const left = row * columnCount + column;
      const right = row * columnCount + ((column + 1) % columnCount);
      indices.push(left, left + columnCount, right);
      indices.push(right, left + columnCount, right + columnCount);
    }
  }
  return indices;
}

/** Samples a parametric surface into a smooth mesh with vertex colors. */
export function createGridMesh(grid: Grid): Mesh {
  const { rowCount, columnCount, isClosed } = grid;
  const positions: number[] = [];
  const colors: number[] = [];
  const uvs: number[] = [];
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const u = column / (isClosed ? columnCount : columnCount - 1);
      const v = row / (rowCount - 1);
      const { position, color } = grid.getVertex(u, v);
      positions.push(position.x, position.y, position.z);
      colors.push(color.r, color.g, color.b);
      uvs.push(u, v);
    }
  }

  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('color', new Float32BufferAttribute(colors, 3))
    .setAttribute('uv', new Float32BufferAttribute(uvs, 2))
    .setIndex(getTriangleIndices(grid));
  geometry.computeVertexNormals();

  const mesh = new Mesh(geometry, grid.material);
  mesh.castShadow = true;
  mesh.receiveShadow = true;
  return mesh;
}
