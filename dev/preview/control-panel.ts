import type { FakeServices } from '@phone-shop/fakes';

function addChangeListener(inputId: string, listener: (input: HTMLInputElement) => unknown): void {
  const input = document.getElementById(inputId) as HTMLInputElement;
  input.addEventListener('change', () => listener(input));
}

/** Connects the panel in public/index.html to the fakes. */
export function showControlPanel({ fakePlatform, fakeFiles }: FakeServices): void {
  addChangeListener('connection-input', (input) => fakePlatform.setConnected(input.checked));
  addChangeListener('file-input', async (input) => {
    const file = input.files?.[0];
    if (file) {
      const bytes = new Uint8Array(await file.arrayBuffer());
      fakeFiles.pickedFile = { fileName: file.name, bytes };
    }
  });
  // A popover is in the top layer, so the body does not clip it.
  document.getElementById('control-panel')?.showPopover();
}
