/** A least-recently-used cache of `data:` URIs, bounded by their total length. */
export interface UriCache {
  /** Returns the cached URI of `id`, or loads and caches it. Concurrent calls share one load. */
  getUri: (id: string, loadUri: () => Promise<string>) => string | Promise<string>;
  /** Empties the cache. A load that is in flight is not cached. */
  clearUris: () => void;
}

export function createUriCache(maxTotalLength: number): UriCache {
  /** Ordered from least to most recently used. */
  const urisById = new Map<string, string>();
  const loadsById = new Map<string, Promise<string>>();
  let totalLength = 0;

  function storeUri(id: string, uri: string): void {
    urisById.set(id, uri);
    totalLength += uri.length;
    for (const [oldestId, oldestUri] of urisById) {
      if (totalLength <= maxTotalLength) break;
      urisById.delete(oldestId);
      totalLength -= oldestUri.length;
    }
  }

  function startLoad(id: string, loadUri: () => Promise<string>): Promise<string> {
    const load = loadUri()
      .then((uri) => {
        if (loadsById.has(id)) storeUri(id, uri);
        return uri;
      })
      .finally(() => loadsById.delete(id));
    loadsById.set(id, load);
    return load;
  }

  return {
    getUri(id, loadUri) {
      const uri = urisById.get(id);
      if (uri === undefined) return loadsById.get(id) ?? startLoad(id, loadUri);
      urisById.delete(id);
      urisById.set(id, uri);
      return uri;
    },
    clearUris() {
      urisById.clear();
      loadsById.clear();
      totalLength = 0;
    },
  };
}
