import { DialogHost } from '@debris/ui/kit/dialog-host';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createPermissionHook } from 'expo';
import { NativeModules, View } from 'react-native';
import { createCodeScanner } from '../../apps/phone/src/camera/code-scanner';
import { createPhoneMap } from '../../apps/phone/src/map/phone-map';
import { COUNTY, CURB } from '../support/county';
import { createFakeMapLibre } from './fakes/map-libre';

const nativeViews = (name) => screen.container.queryAll(({ type }) => name.test(type));

describe('the map', () => {
  const BASE_MAP = 'https://maps.example.org/style.json';
  const native = createFakeMapLibre();
  Object.assign(NativeModules, native.nativeModules);
  const mapLibre = jest.requireActual('@maplibre/maplibre-react-native');
  const { View: MapView } = createPhoneMap({ mapLibre, baseMapUrl: BASE_MAP });
  const mapView = () => nativeViews(/MapView$/)[0];

  async function show(fetchStyle) {
    jest.spyOn(globalThis, 'fetch').mockImplementation(fetchStyle);
    const markers = [{ id: 'curb', ...CURB, fill: '#FFC43D', stroke: '#0B1B2E', radius: 7 }];
    const shapes = { boundary: COUNTY, lines: [], markers, bounds: [-82.1, 26.4, -81.6, 26.8] };
    await render(<MapView {...shapes} baseMapUrl={BASE_MAP} />);
    await fireEvent(screen.root, 'layout');
  }

  it.each([
    ['never answers', () => new Promise(() => {})],
    ['is out of reach', () => Promise.reject(new Error('No route'))],
    ['refuses', async () => new Response('{"error":"Bad key"}', { status: 403 })],
    ['is a Wi-Fi sign-in page', async () => new Response('<html>')],
  ])('draws the shapes on a plain background when the base map %s', async (_, fetchStyle) => {
    await show(fetchStyle);
    expect(JSON.parse(mapView().props.mapStyle).sources).toEqual({});
    const [boundary, , markers] = nativeViews(/GeoJSONSource/).map(
      ({ props }) => JSON.parse(props.data).features[0],
    );
    expect(boundary.geometry).toEqual(COUNTY);
    expect(markers.geometry.coordinates).toEqual([CURB.lng, CURB.lat]);
    expect(nativeViews(/Layer/).at(-1).props.reactStyle).toHaveProperty('circleColor');
  });

  it('uses a base map that answers, until MapLibre fails to load it', async () => {
    await show(async () => new Response('{"version":8,"layers":[]}'));
    expect(mapView().props.mapStyle).toBe(BASE_MAP);
    await fireEvent(mapView(), 'didFailLoadingMap');
    expect(mapView().props.mapStyle).toContain('background-color');
  });
});

describe('the code scanner', () => {
  it('leads to the settings when refused, and scans once the user is back', async () => {
    const permission = { granted: false, canAskAgain: false };
    const answer = async () => ({ ...permission });
    const camera = {
      useCameraPermissions: createPermissionHook({ getMethod: answer, requestMethod: answer }),
      CameraView: (props) => <View testID="camera" {...props} />,
    };
    const [openSettings, onForeground, onCode] = [jest.fn(), jest.fn(), jest.fn()];
    const Scanner = createCodeScanner({ camera, linking: { openSettings }, onForeground });
    await render(<Scanner onCode={onCode} />, { wrapper: DialogHost });

    await fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    expect(openSettings).toHaveBeenCalled();
    permission.granted = true;
    await act(onForeground.mock.lastCall[0]);

    await fireEvent(screen.getByTestId('camera'), 'mountError');
    await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: 'LEE-7F2A-000123' });
    expect(onCode).toHaveBeenCalledWith('LEE-7F2A-000123');
  });
});
