/** Each of MapLibre's native modules. The library's JavaScript runs for real above them. */
export function createFakeMapLibre() {
  const nativeModule = {
    onLog: () => ({ remove() {} }),
    setLogLevel() {},
  };
  const names = [
    'Camera',
    'GeoJSONSource',
    'Images',
    'Location',
    'Log',
    'MapView',
    'Network',
    'Offline',
    'StaticMap',
    'TransformRequest',
    'VectorSource',
  ];
  return {
    nativeModules: Object.fromEntries(names.map((name) => [`MLRN${name}Module`, nativeModule])),
  };
}
