/** Opens the browser's file chooser. Returns an empty array on cancel. */
export function chooseFiles(options: {
  accept?: string;
  multiple?: boolean;
}): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...options,
    });
    input.addEventListener('change', () =>
      resolve(Array.from(input.files ?? []))
    );
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
