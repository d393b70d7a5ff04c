import { type FakeFile, FakeFiles } from '../fakes/FakeFiles';

/** Stands in for the share sheet with a download, and for the picker with a file input. */
export class BrowserFiles extends FakeFiles {
  override async pickFile(): Promise<string | null> {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (!file) return null;
    return this.addFile({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) });
  }

  protected override shareFile({ name, bytes }: FakeFile, mimeType: string): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  }
}
