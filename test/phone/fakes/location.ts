const Accuracy = { Balanced: 3, High: 4, Highest: 5 };

/** expo-location's API. `permission` and `answer` are 'precise', 'approximate' or 'denied'. */
export function createFakeLocation(os) {
  const gps = {
    permission: 'unasked',
    answer: 'precise',
    prompts: 0,
    servicesOn: true,
    airplaneMode: false,
    watches: new Set(),
  };
  const isGranted = () =>
    ['precise', 'approximate'].includes(gps.permission) && (os !== 'ios' || gps.servicesOn);

  async function getForegroundPermissionsAsync() {
    const precise = gps.permission === 'precise';
    return {
      granted: isGranted(),
      canAskAgain: gps.permission !== 'denied' || (os === 'android' && gps.prompts < 2),
      ...(os === 'ios'
        ? { ios: { accuracy: gps.permission === 'approximate' ? 'reduced' : 'full' } }
        : { android: { accuracy: precise ? 'fine' : isGranted() ? 'coarse' : 'none' } }),
    };
  }

  return Object.assign(gps, {
    library: {
      Accuracy,
      getForegroundPermissionsAsync,
      hasServicesEnabledAsync: async () => gps.servicesOn,
      requestForegroundPermissionsAsync() {
        gps.prompts++;
        gps.permission = gps.answer;
        return getForegroundPermissionsAsync();
      },
      async watchPositionAsync(options, onReading, onError) {
        await Promise.resolve();
        if (!isGranted()) throw new Error('Not authorized to use location services');
        if (os === 'android' && gps.airplaneMode && options.mayShowUserSettingsDialog !== false) {
          throw new Error('Location request failed due to unsatisfied device settings');
        }
        const watch = { options, onReading, onError, hasFix: false };
        gps.watches.add(watch);
        return { remove: () => gps.watches.delete(watch) };
      },
    },
    /** A satellite reading of someone standing still, which a distance filter holds back. */
    read({ lat, lng, accuracy = 5, timestamp, mocked = false }) {
      for (const watch of gps.watches) {
        const { accuracy: wanted = Accuracy.Balanced, distanceInterval = 25 } = watch.options;
        if (wanted < Accuracy.High || (watch.hasFix && distanceInterval > 0)) continue;
        watch.hasFix = true;
        watch.onReading({ coords: { latitude: lat, longitude: lng, accuracy }, timestamp, mocked });
      }
    },
    withdrawPermission() {
      gps.permission = 'denied';
      const ended = [...gps.watches];
      gps.watches.clear();
      ended.forEach(({ onError }) => onError?.('Cannot obtain current location'));
    },
  });
}
