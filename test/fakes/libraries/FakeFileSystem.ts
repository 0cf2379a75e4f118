import type { FileSystemLibrary } from '../../../src/services/device/createTemporaryFiles';

/** Mirrors react-native-fs, with the restrictions of both platforms at once. */
export class FakeFileSystem implements FileSystemLibrary {
  CachesDirectoryPath = '/cache';
  /** Content, keyed by path. */
  files = new Map<string, string>();
  directories = new Set<string>();

  async exists(path: string) {
    return this.listPathsUnder(path).length > 0;
  }

  async mkdir(path: string) {
    this.directories.add(path);
  }

  /** Android parses `path` as a URI. */
  async writeFile(
    path: string,
    content: string,
    encoding: BufferEncoding = 'utf8',
  ) {
    const uriPath = decodeURIComponent(new URL(`file://${path}`).pathname);
    this.files.set(uriPath, Buffer.from(content, encoding).toString());
  }

  async readFile(path: string, encoding: BufferEncoding = 'utf8') {
    const content = this.files.get(path);
    if (content === undefined) {
      throw new Error(`ENOENT: path=${path}`);
    }
    return Buffer.from(content).toString(encoding);
  }

  async stat(path: string) {
    return { size: new TextEncoder().encode(await this.readFile(path)).length };
  }

  /** iOS neither overwrites the destination nor creates its directory. */
  async moveFile(sourcePath: string, path: string) {
    const directory = path.slice(0, path.lastIndexOf('/'));
    if (this.files.has(path) || !this.directories.has(directory)) {
      throw new Error(`Cannot move a file to path=${path}`);
    }
    this.files.set(path, await this.readFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async unlink(path: string) {
    if (!(await this.exists(path))) {
      throw new Error(`ENOENT: path=${path}`);
    }
    for (const removedPath of this.listPathsUnder(path)) {
      this.files.delete(removedPath);
      this.directories.delete(removedPath);
    }
  }

  private listPathsUnder(root: string): string[] {
    return [...this.files.keys(), ...this.directories].filter(
      path => path === root || path.startsWith(`${root}/`),
    );
  }
}
