import { formatPoint, typedPointSchema } from '@debris/core/places/coordinates';
import type { Point } from '@debris/core/places/point';
import { SETUP_VALUES } from '@debris/core/setup/rows';
import { useSelector } from '@tanstack/react-form';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useRef, useState } from 'react';
import { usePorts } from '../../app/client-context';
import { useBoundary, useSetup } from '../../app/use-data';
import { Button } from '../../kit/button';
import type { SchemaForm } from '../../kit/form/use-schema-form';
import { Stack } from '../../kit/layout';
import { useWide } from '../../kit/use-wide';
import { boundsOf } from '../../map/bounds';
import { siteMarker } from '../../map/markers';
import { ProjectMap } from '../../map/project-map';
import { useLocate } from '../use-locate';
import { sitesInUse } from './describe-site';
import { siteCircle } from './site-circle';
import type { SiteValues } from './site-values';

/** Places a site by the map, the admin's position, or typed coordinates. */
export function SitePlace({ form }: { form: SchemaForm<SiteValues> }) {
  const setup = useSetup();
  const boundary = useBoundary();
  const locate = useLocate();
  const wide = useWide();
  const values = useSelector(form.store, (state) => state.values);
  const point = typedPointSchema.safeParse(values.point).data;
  const radiusM = SETUP_VALUES.site.shape.radiusM.safeParse(values.radiusM).data;
  const hasStreets = usePorts().map.baseMapUrl !== null;

  /** With no base map, only the boundary shows where a point is. */
  function frame(at?: Point) {
    if (!at || !hasStreets) return boundsOf(at ? [at] : sitesInUse(setup), boundary);
    return boundsOf(siteCircle({ ...at, radiusM: 2 * (radiusM ?? 0) }).points);
  }
  const [bounds, setBounds] = useState(() => frame(point));
  const tapped = useRef('');

  /** A point tapped on the map is in view already, so the map holds still for it. */
  function bringIntoView({ value }: { value: string }) {
    const { data } = typedPointSchema.safeParse(value);
    if (data && value !== tapped.current) setBounds(frame(data));
  }

  async function placeHere() {
    const here = await locate({ exact: true });
    if (here) form.setFieldValue('point', formatPoint(here));
  }

  return (
    <Stack>
      <form.AppField name="point" listeners={{ onChange: bringIntoView }}>
        {(f) => (
          <f.Text
            label="Coordinates"
            hint="Paste them or a map link, or tap the map."
            autoCapitalize="none"
          />
        )}
      </form.AppField>
      <Button label="Use my position" icon={LocateFixed} onPress={placeHere} />
      <ProjectMap
        label="Site map"
        height={wide ? 420 : 260}
        bounds={bounds}
        markers={point ? [siteMarker({ ...values, ...point, id: 'placed' })] : []}
        lines={point && radiusM ? [siteCircle({ ...point, radiusM })] : []}
        onPress={(pressed) => {
          tapped.current = formatPoint(pressed);
          form.setFieldValue('point', tapped.current);
        }}
      />
    </Stack>
  );
}
