import Camera from 'lucide-react-native/icons/camera';
import { View } from 'react-native';
import { Button } from '../../kit/button';
import { Bound } from '../../kit/form/bound';
import { useFieldContext } from '../../kit/form/context';
import { Labelled, type Labels } from '../../kit/labelled';
import { Row } from '../../kit/layout';
import { useClient } from '../client-context';
import { useTakePhoto } from './camera-draft';
import { Photo } from './photo';

type Props = Omit<Labels, 'error'>;

interface TakerProps extends Labels {
  ids: string[];
  max: number;
  onRemove(id: string): void;
}

function PhotoTaker({ ids, max, onRemove, ...labels }: TakerProps) {
  const { photos } = useClient();
  const field = useFieldContext();
  const take = useTakePhoto(field.form, field.name);
  return (
    <View role="group" aria-label={labels.label}>
      <Labelled {...labels}>
        <Row>
          {ids.map((id, index) => (
            <View key={id}>
              <Photo id={id} label={max > 1 ? `Photo ${index + 1}` : labels.label} />
              <Button
                kind="quiet"
                label="Remove"
                onPress={() => {
                  onRemove(id);
                  return photos.discard(id);
                }}
              />
            </View>
          ))}
        </Row>
        {ids.length < max && (
          <Button
            icon={Camera}
            label={ids.length > 0 ? 'Take another photo' : 'Take photo'}
            onPress={take}
          />
        )}
      </Labelled>
    </View>
  );
}

/** Its form must call `useCameraDraft`. */
export function PhotoField(props: Props) {
  return (
    <Bound<string | undefined>>
      {({ value, error, onChange }) => (
        <PhotoTaker
          {...props}
          error={error}
          ids={value ? [value] : []}
          max={1}
          onRemove={() => onChange(undefined)}
        />
      )}
    </Bound>
  );
}

/** Its form must call `useCameraDraft`. */
export function PhotosField(props: Props & { max: number }) {
  return (
    <Bound<string[]>>
      {({ value, error, onChange }) => (
        <PhotoTaker
          {...props}
          error={error}
          ids={value}
          onRemove={(id) => onChange(value.filter((other) => other !== id))}
        />
      )}
    </Bound>
  );
}
