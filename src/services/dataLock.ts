/**
 * Resolves to a signal that aborts when the data passes to another copy of the app, or to null if
 * another holds it and `takeOver` is not set. A phone runs only one copy.
 */
export async function holdData(_takeOver: boolean): Promise<AbortSignal | null> {
  return new AbortController().signal;
}
