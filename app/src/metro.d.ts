declare module 'expo/internal/async-require-module' {
  /** What Metro turns `import()` into. `paths` holds the file of each module that has one of its own. */
  export default function importFile(
    moduleId: number,
    paths?: Record<number, string> | null,
    name?: string,
  ): Promise<unknown>;
}
