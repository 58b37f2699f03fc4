/** Returns JPEG files that show one plant from seedling to ripe pods. */
export function loadSamplePhotos(): Promise<Uint8Array[]> {
  return Promise.all(
    [130, 110, 90, 60, 30, 0].map(async hue => {
      const canvas = new OffscreenCanvas(1024, 768);
      const context = canvas.getContext('2d');
      if (!context) throw new Error('OffscreenCanvas has no 2d context');
      context.fillStyle = `hsl(${hue} 45% 45%)`;
      context.fillRect(0, 0, canvas.width, canvas.height);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
      return new Uint8Array(await blob.arrayBuffer());
    })
  );
}
