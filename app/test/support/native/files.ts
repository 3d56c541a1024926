// The file system, and the modules that print, share and pick its files.
const mockFiles = {
  disk: new Map(),
  /** What reached the share sheet. */
  shared: [],
  /** What the user picks next: `{ name, text, size }`, or nothing to cancel. */
  picked: undefined,
};
export const files = mockFiles;

afterEach(() => Object.assign(files, { disk: new Map(), shared: [], picked: undefined }));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get exists() {
      return mockFiles.disk.has(this.uri);
    }
    get size() {
      return mockFiles.disk.get(this.uri)?.length ?? 0;
    }
    write(text) {
      mockFiles.disk.set(this.uri, Buffer.from(text));
    }
    delete() {
      if (!mockFiles.disk.delete(this.uri)) throw new Error('The file does not exist');
    }
    async bytes() {
      if (!this.exists) throw new Error('The file does not exist');
      return new Uint8Array(mockFiles.disk.get(this.uri));
    }
    async move(to) {
      if (to.exists) throw new Error('The destination already exists');
      mockFiles.disk.set(to.uri, mockFiles.disk.get(this.uri));
      this.delete();
      this.uri = to.uri;
    }
  },
}));

jest.mock('expo-print', () => ({
  // Both systems print on US Letter unless they are told a size.
  printToFileAsync: jest.fn(async ({ html, width = 612, height = 792 }) => {
    const uri = `file:///cache/Print/${crypto.randomUUID()}.pdf`;
    mockFiles.disk.set(uri, Buffer.from(`${width}x${height} ${html}`));
    return { uri, numberOfPages: 1 };
  }),
}));

jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(async (uri, { mimeType }) => {
    if (!mockFiles.disk.has(uri)) throw new Error('Not allowed to read file under given URL.');
    const text = mockFiles.disk.get(uri).toString();
    mockFiles.shared.push({ name: uri.split('/').pop(), mimeType, text });
  }),
}));

jest.mock('expo-document-picker', () => ({
  async getDocumentAsync() {
    if (!mockFiles.picked) return { canceled: true, assets: null };
    // The size is what the file's provider says, and Android's may say none.
    const { name, text, size = null } = mockFiles.picked;
    const uri = `file:///cache/DocumentPicker/${crypto.randomUUID()}`;
    mockFiles.disk.set(uri, Buffer.from(text));
    return { canceled: false, assets: [{ name, size, uri }] };
  },
}));
